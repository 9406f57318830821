import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { ToastHost } from './ToastHost';

const KEYBOARD_HEIGHT = 300;

it('places the toast above an open keyboard', () => {
  jest.useFakeTimers();
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: true, height: KEYBOARD_HEIGHT }));

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
});
