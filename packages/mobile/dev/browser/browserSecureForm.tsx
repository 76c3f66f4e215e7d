// Shows the provider's form in a frame. public/form-return.html posts the
// return address back, as a deep link would.
import {
  createSecureForm,
  type FormLinking,
} from '../../src/native/createSecureForm.ts';
import { showSystemSheet } from './systemSheet.tsx';

function addReturnListener(listener: (event: { url: string }) => void) {
  function handleMessage(
    event: MessageEvent<{ formReturnUrl?: string } | null>
  ) {
    const url = event.data?.formReturnUrl;
    if (event.origin === location.origin && url) listener({ url });
  }
  window.addEventListener('message', handleMessage);
  return { remove: () => window.removeEventListener('message', handleMessage) };
}

const frameLinking: FormLinking = {
  openURL(url) {
    const title = 'Secure payment form';
    const sheet = showSystemSheet(title, <iframe title={title} src={url} />);
    const subscription = addReturnListener(sheet.close);
    void sheet.closed.then(subscription.remove);
    return Promise.resolve();
  },
  getInitialURL: () => Promise.resolve(null),
  addEventListener: (_type, listener) => addReturnListener(listener),
};

export const browserSecureForm = createSecureForm(
  `${location.origin}/form-return.html`,
  frameLinking
);
