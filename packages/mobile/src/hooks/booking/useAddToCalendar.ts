import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../../context/PortsContext.ts';
import { buildApiUrl } from '../../services/api/httpClient.ts';
import { runDownload } from '../../services/downloads.ts';
import { showErrorBanner } from '../../services/errorBanner.ts';
import { showBanner } from '../../stores/bannerStore.ts';

/** Offers a scheduled ride, with its alarm, to the phone's calendar. */
export function useAddToCalendar(rideId: string) {
  const { files } = usePorts();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      runDownload(files.openCalendarFile, {
        url: buildApiUrl(rideEndpoints.getCalendarEvent, {
          params: { id: rideId },
        }),
        fileName: 'Evenfare ride.ics',
      }),
    onSuccess: download => {
      if (download.status !== 'saved') return;
      showBanner({
        tone: 'positive',
        title: 'Calendar event saved',
        detail: `Open “${download.fileName}” in ${download.directory} to add it.`,
      });
    },
    onError: error =>
      showErrorBanner('The ride wasn’t added to your calendar', error),
  });
  return { addToCalendar: () => mutate(), isAdding: isPending };
}
