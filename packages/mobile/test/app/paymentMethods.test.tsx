import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildRide } from '../support/buildRide.ts';
import { buildUser } from '../support/buildUser.ts';
import {
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
} from '../support/launchApp.tsx';

const VISA = { id: 'visa', kind: 'card', brand: 'Visa', last4: '4242' };
const FORM = { url: 'https://pay.example.com/form', state: 'form-state' };
const DEBT = { rideId: buildRide().id, amountCents: 1682, currency: 'USD' };

async function openPaymentMethods(owing = []) {
  const user = buildUser({ owing, defaultPaymentMethodId: VISA.id });
  const backend = createFakeBackend(user);
  backend.api.setResponse(endpoints.listPaymentMethods, { items: [VISA] });
  backend.api.setResponse(endpoints.createPaymentForm, FORM);
  backend.api.setResponse(endpoints.updateProfile, user);
  await launchApp(backend);
  await navigateTo('PaymentMethods');
  return backend;
}

test('a form token is saved even if no payment screen is open', async () => {
  const backend = createFakeBackend();
  backend.api.setResponse(endpoints.addPaymentMethod, VISA);
  await launchApp(backend);

  await act(async () => backend.emitFormToken('form-token'));

  await screen.findByText('Visa •••• 4242 added');
  expect(backend.api.listRequests(endpoints.addPaymentMethod)).toMatchObject([
    { body: { token: 'form-token' } },
  ]);
});

test('a refused token shows the server’s message', async () => {
  const { api, emitFormToken } = await openPaymentMethods();
  const error = { code: 'payment_declined', message: 'Try another card.' };
  api.setError(endpoints.addPaymentMethod, 402, error);

  await act(async () => emitFormToken('form-token'));

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('a token whose request got no response can be sent again', async () => {
  const { api, emitFormToken } = await openPaymentMethods();
  api.setResponse(endpoints.addPaymentMethod, VISA);
  api.setReachable(false);
  await act(async () => emitFormToken('form-token'));
  await screen.findByText('Tap to try again.');
  api.setReachable(true);

  await pressButton(/Tap to try again/);

  expect(await screen.findByText('Visa •••• 4242 added')).toBeOnTheScreen();
});

test('deleting the only method is refused at once while owing', async () => {
  await openPaymentMethods([DEBT]);

  await pressButton('Delete Visa •••• 4242');

  expect(await screen.findByText(/while a trip is unpaid/)).toBeOnTheScreen();
});

test('with debts, the form opens only after the rider accepts their totals', async () => {
  const { ports } = await openPaymentMethods([
    DEBT,
    { ...DEBT, amountCents: 500 },
    { ...DEBT, currency: 'CAD' },
  ]);

  await pressButton('Add card or wallet');
  await screen.findByText('Pay $21.82 and CA$16.82 now?');
  expect(ports.secureForm.open).not.toHaveBeenCalled();

  await pressButton('Continue');
  await waitFor(() => expect(ports.secureForm.open).toHaveBeenCalledWith(FORM));
});

test.each([
  ['captured', 0, 'Payment received'],
  ['failed', 1682, 'Visa •••• 4242 was declined'],
  ['pending', 1682, 'Processing payment'],
])('a retry that ends %s is reported', async (status, owingCents, title) => {
  const { api } = await openPaymentMethods([DEBT]);
  const payment = { status, amountCents: 1682 };
  const ride = buildRide({ status: 'completed', payment, owingCents });
  api.setResponse(endpoints.getRide, ride);

  await pressButton('Try Visa •••• 4242 again');
  await pressButton('Pay now');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
