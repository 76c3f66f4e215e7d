import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../context/PortsContext.ts';
import { getErrorMessage } from '../services/api/apiErrors.ts';
import { runDownload } from '../services/downloads.ts';
import { showBanner } from '../stores/bannerStore.ts';

/** Saves a file from the API, then shows `savedTitle` with where to find it. */
export function useFileDownload(savedTitle: string, onSaved?: () => void) {
  const { files } = usePorts();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (file: { url: string; fileName: string }) =>
      runDownload(files.downloadFile, file),
    onSuccess: result => {
      onSaved?.();
      if (result.status !== 'saved') return;
      showBanner({
        title: savedTitle,
        detail: `Find ${result.fileName} in ${result.directory}.`,
        tone: 'positive',
      });
    },
  });
  return {
    downloadFile: mutate,
    isDownloading: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
