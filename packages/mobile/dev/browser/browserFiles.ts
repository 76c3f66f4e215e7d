// Saves files through the browser's download manager.
import axios from 'axios';
import type {
  FileDownload,
  FileDownloadResult,
  FileService,
} from '../../src/ports/files.ts';
import { browserHttpAdapter } from './browserNetwork.ts';

async function downloadFile({
  url,
  sessionToken,
  fileName,
}: FileDownload): Promise<FileDownloadResult> {
  try {
    const response = await axios.get<Blob>(url, {
      adapter: browserHttpAdapter,
      headers: { Authorization: `Bearer ${sessionToken}` },
      responseType: 'blob',
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(response.data);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return { status: 'saved', fileName, directory: 'Downloads' };
  } catch (error) {
    return axios.isAxiosError(error) && error.response
      ? { status: 'http_error', httpStatus: error.response.status }
      : { status: 'failed' };
  }
}

export const browserFiles: FileService = {
  downloadFile,
  openCalendarFile: downloadFile,
};
