// The entry point and the small ports, reached through createNativePorts.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking, Platform, Share, Text } from 'react-native';
import { buildRiderApp } from '../../launch.tsx';
import { clearRiderStores } from '../../stores/createRiderStore.ts';
import { createNativePorts } from '../createNativePorts.ts';

jest.mock('../../launch.tsx', () => ({ buildRiderApp: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Jest has no XMLHttpRequest, without which axios refuses the adapter.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const ports = createNativePorts('https://api.evenfare.test');

beforeEach(() => jest.clearAllMocks());

test('the release entry builds the app from the build settings, without push', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  buildRiderApp.mockReturnValue(() => <Text>Rider app</Text>);
  require('../../../index.js');
  const [componentName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root apiBaseUrl="https://api.example.com" />);

  expect(componentName).toBe('Evenfare');
  expect(screen.getByText('Rider app')).toBeOnTheScreen();
  const [entryPorts] = buildRiderApp.mock.lastCall;
  expect(entryPorts.apiBaseUrl).toBe('https://api.example.com');
  expect(entryPorts.push).toBeUndefined();
});

describe('links', () => {
  test('the shared message contains the link', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    await ports.links.shareLink({
      message: 'Follow my ride:',
      url: 'https://evenfare.test/t/1',
    });
    expect(share).toHaveBeenCalledWith({
      message: 'Follow my ride: https://evenfare.test/t/1',
    });
  });

  test('the dialer receives the number without separators', async () => {
    await ports.links.openDialer('+1 (401) 555-0100');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+14015550100');
  });
});

describe('date-time picker', () => {
  function openSystemPicker(onChange = jest.fn()) {
    render(
      <ports.DateTimePicker
        value="2027-03-13T17:00"
        minimum="2027-03-13T09:30"
        maximum="2027-03-20T10:00"
        scheme="light"
        onChange={onChange}
      />
    );
    if (Platform.OS === 'ios')
      return screen.getByLabelText('Pickup date and time').props;
    fireEvent.press(
      screen.getByRole('button', { name: /Pickup time, 5:00\sPM/ })
    );
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('shows the wall-clock time whatever the device’s zone', () => {
    expect(openSystemPicker()).toMatchObject({
      timeZoneName: 'GMT',
      value: new Date('2027-03-13T17:00:00Z'),
    });
  });

  test('allows every time of the first and last day', () => {
    expect(openSystemPicker()).toMatchObject({
      minimumDate: new Date('2027-03-13T00:00:00Z'),
      maximumDate: new Date('2027-03-20T23:59:00Z'),
    });
  });

  test('returns a time in a clock-change gap as picked', () => {
    const onChange = jest.fn();
    openSystemPicker(onChange).onValueChange(
      {},
      new Date('2027-03-14T02:30:00Z')
    );
    expect(onChange).toHaveBeenCalledWith('2027-03-14T02:30');
  });
});

describe('secure form', () => {
  const FORM = { url: 'https://pay.evenfare.test/form', state: 'state-1' };
  const RETURN_LINK = 'evenfare://payment-form?state=state-1&token=token%2B1';

  async function openForm() {
    const onToken = jest.fn();
    Linking.getInitialURL.mockResolvedValue(null);
    ports.secureForm.onToken(onToken);
    await ports.secureForm.open(FORM);
    const [, linkListener] = Linking.addEventListener.mock.lastCall;
    return { onToken, emitLink: url => linkListener({ url }) };
  }

  test('opens the provider’s page', async () => {
    await openForm();
    expect(Linking.openURL).toHaveBeenCalledWith(FORM.url);
  });

  test('delivers the token of a repeated link once', async () => {
    const { onToken, emitLink } = await openForm();
    emitLink(RETURN_LINK);
    emitLink(RETURN_LINK);
    expect(onToken.mock.calls).toEqual([['token+1']]);
  });

  test.each([
    'evenfare://payment-form?state=other&token=other',
    'evenfare://payment-form?token=other',
    'evenfare://payment-form?state=%&token=other',
    'evenfare://payment-form',
    'evenfare://other?state=state-1&token=other',
  ])('ignores %s and still accepts the real link', async link => {
    const { onToken, emitLink } = await openForm();
    emitLink(link);
    emitLink(RETURN_LINK);
    expect(onToken.mock.calls).toEqual([['token+1']]);
  });

  test('ignores a form that was opened before a sign-out', async () => {
    const { onToken, emitLink } = await openForm();
    await clearRiderStores();
    emitLink(RETURN_LINK);
    expect(onToken).not.toHaveBeenCalled();
  });

  test('delivers the token of the link that launched the app', async () => {
    await ports.secureForm.open(FORM);
    Linking.getInitialURL.mockResolvedValue(RETURN_LINK);

    // Fresh modules share only AsyncStorage with the ones that opened the form.
    let secureForm, hydration;
    jest.isolateModules(() => {
      const { createSecureForm } = require('../createSecureForm.ts');
      secureForm = createSecureForm(ports.secureForm.returnUrl, Linking);
      hydration =
        require('../../stores/createPersistedStore.ts').hydratePersistedStores();
    });
    await hydration;
    expect(await new Promise(secureForm.onToken)).toBe('token+1');
  });
});

describe('socket', () => {
  function connectSocket() {
    const webSocket = { readyState: 0, send: jest.fn(), close: jest.fn() };
    global.WebSocket = Object.assign(
      jest.fn(() => webSocket),
      { OPEN: 1 }
    );
    const listeners = {
      onOpen: jest.fn(),
      onMessage: jest.fn(),
      onClose: jest.fn(),
    };
    const connection = ports.createSocket(
      'wss://api.evenfare.test/ws',
      listeners
    );
    return { webSocket, listeners, connection };
  }

  test('delivers the text of a message', () => {
    const { webSocket, listeners } = connectSocket();
    webSocket.onmessage({ data: '{"type":"pong"}' });
    expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"pong"}');
  });

  test('sends only while open', () => {
    const { webSocket, connection } = connectSocket();
    connection.send('while connecting');
    webSocket.readyState = WebSocket.OPEN;
    connection.send('while open');
    expect(webSocket.send.mock.calls).toEqual([['while open']]);
  });

  test('does not report its own close', () => {
    const { webSocket, listeners, connection } = connectSocket();
    connection.close();
    webSocket.onclose?.();
    expect(webSocket.close).toHaveBeenCalled();
    expect(listeners.onClose).not.toHaveBeenCalled();
  });
});
