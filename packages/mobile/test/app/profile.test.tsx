import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildUser } from '../support/buildUser.ts';
import { installFakeHardwareBack } from '../support/fakeHardwareBack.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
} from '../support/launchApp.tsx';

let backend;

beforeEach(() => {
  backend = createFakeBackend();
});

describe('the profile', () => {
  beforeEach(() => launchApp(backend));

  it('restores a switch and explains when saving fails', async () => {
    backend.api.setError(endpoints.updateProfile, 503, {
      code: 'unavailable',
      message: 'Try later.',
    });
    await navigateTo('Profile');

    fireEvent.press(screen.getByRole('switch', { name: /Pickup PIN/ }));
    await advanceTime(100);

    expect(screen.getByText('Your change wasn’t saved')).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: /Pickup PIN/ })
    ).not.toBeChecked();
  });

  it('asks before discarding an edited name', async () => {
    await navigateTo('EditProfile');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Maya L');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya L');
  });

  it('shows a saved name at once', async () => {
    backend.api.setResponse(endpoints.updateProfile, ({ body }) =>
      buildUser(body)
    );
    await navigateTo('Profile');
    await pressButton(/Edit name and phone/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Łucja Nguyễn');
    await pressButton('Save');

    expect(await screen.findByText('Łucja Nguyễn')).toBeOnTheScreen();
  });
});

describe('Android’s Back', () => {
  const pressHardwareBack = installFakeHardwareBack();

  beforeEach(async () => {
    await launchApp(backend);
    await navigateTo('EditProfile');
  });

  it('leaves an unedited form', async () => {
    await pressHardwareBack();

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('asks before discarding an edited name', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Maya L');

    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes a dialog without confirming it', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Maya L');
    await pressHardwareBack();

    // Android sends Back to an open Modal instead of to BackHandler.
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
    );

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya L');
  });
});
