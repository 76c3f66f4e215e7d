import { accountEndpoints } from '@evenfare/shared/contract/account';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePorts } from '../context/PortsContext.ts';
import { callApi } from '../services/api/callApi.ts';
import { showErrorBanner } from '../services/errorBanner.ts';

type LegalPage = 'privacyPolicyUrl' | 'termsUrl';

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { links } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (page: LegalPage) => {
      const urls = await queryClient.fetchQuery({
        queryKey: ['legalLinks'],
        queryFn: () => callApi(accountEndpoints.getLegalLinks),
      });
      await links.openUrl(urls[page]);
    },
    onError: error => showErrorBanner('We couldn’t open that page', error),
  }).mutate;
}
