/** Opens other apps. Each method rejects if the system has no app for it. */
export interface LinkService {
  /** Opens the share sheet. Also resolves when the rider dismisses it. */
  shareLink: (content: { message: string; url: string }) => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
