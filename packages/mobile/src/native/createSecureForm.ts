// Opens the payment provider's form and receives its token by deep link. Any
// app can send that link, so it counts only with the state stored at opening.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureForm } from '../ports/secureForm.ts';

// On disk, because the system can kill the app while the form is open.
const PENDING_STATE_KEY = 'evenfare.rider.secure-form.v1';

/** The part of React Native's `Linking` that the form uses. */
export interface FormLinking {
  openURL: (url: string) => Promise<unknown>;
  getInitialURL: () => Promise<string | null | undefined>;
  addEventListener: (
    type: 'url',
    listener: (event: { url: string }) => void
  ) => { remove: () => void };
}

export function createSecureForm(
  returnUrl: string,
  linking: FormLinking
): SecureForm {
  /** Resolves to the token of `link`, or `null` if it has no valid one. */
  async function redeemLink(link: string): Promise<string | null> {
    const [address, query] = link.split(/\/?\?|#/);
    if (address !== returnUrl) return null;

    const parameters = new URLSearchParams(query);
    const pendingState = await AsyncStorage.getItem(PENDING_STATE_KEY);
    if (!pendingState || parameters.get('state') !== pendingState) return null;

    await AsyncStorage.removeItem(PENDING_STATE_KEY);
    return parameters.get('token');
  }

  // Links are redeemed serially, so a duplicate finds the state already used.
  let redeemQueue = Promise.resolve();

  return {
    returnUrl,
    async open({ url, state }) {
      await AsyncStorage.setItem(PENDING_STATE_KEY, state);
      await linking.openURL(url);
    },
    onToken(listener) {
      function handleLink(link: string | null | undefined) {
        if (!link) return;
        redeemQueue = redeemQueue
          .then(async () => {
            const token = await redeemLink(link);
            if (token) listener(token);
          })
          .catch((error: unknown) => {
            console.warn('Could not redeem a payment form link', error);
          });
      }

      const subscription = linking.addEventListener('url', event =>
        handleLink(event.url)
      );
      void linking.getInitialURL().then(handleLink);
      return () => subscription.remove();
    },
  };
}
