import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { KeyboardSafeView } from '../KeyboardSafeView.tsx';

// The mocked safe-area frame is 640 points high.
const KEYBOARD_FRAME = { screenX: 0, screenY: 400, width: 320, height: 240 };

function renderWithOpenKeyboard() {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_FRAME);
  render(<KeyboardSafeView testID="view" />);
}

test('stays above a keyboard that was open before it mounted', () => {
  renderWithOpenKeyboard();
  expect(screen.getByTestId('view')).toHaveStyle({ marginBottom: 240 });
});

test('fills its parent again when that keyboard closes', () => {
  renderWithOpenKeyboard();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByTestId('view')).toHaveStyle({ marginBottom: 0 });
});
