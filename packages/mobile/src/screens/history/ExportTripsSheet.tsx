// Downloads the trips of a period as a spreadsheet file.
import { billingEndpoints } from '@evenfare/shared/contract/billing';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ChoiceChips } from '../../components/ui/ChoiceChips.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { ModalSheet } from '../../components/ui/ModalSheet.tsx';
import {
  EXPORT_PERIODS,
  resolveExportPeriod,
  type ExportPeriod,
} from '../../helpers/exportPeriods.ts';
import { useFileDownload } from '../../hooks/useFileDownload.ts';
import { buildApiUrl } from '../../services/api/httpClient.ts';
import { getServerNowMs } from '../../services/serverClock.ts';

export function ExportTripsSheet({ onClose }: { onClose: () => void }) {
  const [period, setPeriod] = useState<ExportPeriod>('this_month');
  const { downloadFile, isDownloading, errorMessage } = useFileDownload(
    'Trips exported',
    onClose
  );

  function handleDownload() {
    const { query, fileName } = resolveExportPeriod(period, getServerNowMs());
    const url = buildApiUrl(billingEndpoints.exportRides, { query });
    downloadFile({ url, fileName });
  }

  return (
    <ModalSheet isOpen title="Export trips" onClose={onClose}>
      <AppText color="muted">
        A spreadsheet file for expenses, with each trip’s date, places, memo and
        total.
      </AppText>
      <ChoiceChips
        label="Period"
        options={EXPORT_PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <ErrorText message={errorMessage} />
      <Button
        label="Download CSV"
        icon={Download}
        isBusy={isDownloading}
        onPress={handleDownload}
      />
    </ModalSheet>
  );
}
