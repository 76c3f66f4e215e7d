// Downloads a file from the API through the files port.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { FileDownload, FileDownloadResult } from '../ports/files.ts';
import { expireSession, getSessionToken } from '../stores/sessionStore.ts';
import { createSessionEndedError } from './api/apiErrors.ts';

type CompletedDownload = Extract<
  FileDownloadResult,
  { status: 'saved' | 'opened' }
>;

/** Rejects with an `ApiError` unless the file arrived. A 401 ends the session. */
export async function runDownload(
  startDownload: (download: FileDownload) => Promise<FileDownloadResult>,
  file: Omit<FileDownload, 'sessionToken'>
): Promise<CompletedDownload> {
  const sessionToken = getSessionToken();
  if (!sessionToken) throw createSessionEndedError();

  const result = await startDownload({ ...file, sessionToken });
  if (result.status === 'saved' || result.status === 'opened') return result;

  if (result.status === 'http_error' && result.httpStatus === 401) {
    if (sessionToken === getSessionToken()) expireSession();
    throw createSessionEndedError();
  }
  throw new ApiError(
    'unavailable',
    result.status === 'permission_denied'
      ? 'Evenfare needs your permission to save files. You can allow it in Settings.'
      : 'We couldn’t download the file. Check your connection and try again.'
  );
}
