export interface FileDownload {
  /** An absolute address. */
  url: string;
  /** Sent as the bearer token. */
  sessionToken: string;
  /** Includes the extension. An existing file is never overwritten. */
  fileName: string;
}

export type FileDownloadResult =
  /** `directory` is where the rider finds the file: Files on iOS, else Downloads. */
  | { status: 'saved'; fileName: string; directory: 'Files' | 'Downloads' }
  /** The system has taken over, and shows its own confirmation. */
  | { status: 'opened' }
  | { status: 'http_error'; httpStatus: number }
  | { status: 'permission_denied' | 'failed' };

/** Neither method rejects, and neither leaves a file behind after an error. */
export interface FileService {
  downloadFile: (download: FileDownload) => Promise<FileDownloadResult>;
  /** Downloads an .ics file and offers it to the system's calendar. */
  openCalendarFile: (download: FileDownload) => Promise<FileDownloadResult>;
}
