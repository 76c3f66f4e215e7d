// Opens the payment provider's form and receives its token by deep link. Any
// app can send that link, so it counts only with the state stored at opening.
import type { SecureForm } from '../ports/secureForm.ts';
import { createRiderStore } from '../stores/createRiderStore.ts';

// On disk, because the system can kill the app while the form is open.
const pendingFormStore = createRiderStore<{ state: string | null }>(
  { state: null },
  { name: 'secureForm', version: 1 }
);

/** The part of React Native's `Linking` that the form uses. */
export interface FormLinking {
  openURL: (url: string) => Promise<unknown>;
  getInitialURL: () => Promise<string | null | undefined>;
  addEventListener: (
    type: 'url',
    listener: (event: { url: string }) => void
  ) => { remove: () => void };
}

function parseQuery(query = ''): URLSearchParams | null {
  try {
    return new URLSearchParams(query);
  } catch {
    // React Native's URLSearchParams throws on malformed percent-encoding.
    return null;
  }
}

export function createSecureForm(
  returnUrl: string,
  linking: FormLinking
): SecureForm {
  /** Returns the token of `link`, or `null` if it has no valid one. */
  function redeemLink(link: string): string | null {
    const [address, query] = link.split(/\/?\?|#/);
    const { state } = pendingFormStore.getState();
    if (address !== returnUrl || state === null) return null;

    const parameters = parseQuery(query);
    if (parameters?.get('state') !== state) return null;

    void pendingFormStore.setState({ state: null });
    return parameters.get('token');
  }

  return {
    returnUrl,
    async open({ url, state }) {
      await pendingFormStore.setState({ state });
      await linking.openURL(url);
    },
    onToken(listener) {
      function handleLink(link: string | null | undefined) {
        const token = link && redeemLink(link);
        if (token) listener(token);
      }

      const subscription = linking.addEventListener('url', event =>
        handleLink(event.url)
      );
      void linking.getInitialURL().then(handleLink);
      return () => subscription.remove();
    },
  };
}
