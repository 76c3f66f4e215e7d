/**
 * The payment provider's hosted form. It ends by redirecting to
 * `returnUrl?state=…&token=…`, with no `token` if the rider cancelled.
 */
export interface SecureForm {
  returnUrl: string;
  /** Stores `state` and opens `url`. Resolves once the form is open. */
  open: (form: { url: string; state: string }) => Promise<void>;
  /**
   * Calls `listener` once for a redirect that carries the stored state, even
   * if that redirect launched the app. Returns the unsubscribe function.
   */
  onToken: (listener: (token: string) => void) => () => void;
}
