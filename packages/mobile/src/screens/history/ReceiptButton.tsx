import { billingEndpoints } from '@evenfare/shared/contract/billing';
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatIsoDate } from '@evenfare/shared/format/dates';
import { getTripInstant } from '@evenfare/shared/rules/rideCharges';
import Download from 'lucide-react-native/icons/download';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { useFileDownload } from '../../hooks/useFileDownload.ts';
import { buildApiUrl } from '../../services/api/httpClient.ts';

export function ReceiptButton({ ride }: { ride: Ride }) {
  const { downloadFile, isDownloading, errorMessage } =
    useFileDownload('Receipt saved');

  function handleDownload() {
    const date = formatIsoDate(getTripInstant(ride), ride.utcOffsetMin);
    downloadFile({
      url: buildApiUrl(billingEndpoints.getReceipt, {
        params: { id: ride.id },
      }),
      fileName: `evenfare-receipt-${date}.pdf`,
    });
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label="Download receipt"
        icon={Download}
        isBusy={isDownloading}
        onPress={handleDownload}
      />
    </>
  );
}
