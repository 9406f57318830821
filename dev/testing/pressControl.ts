import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a control and lets the storage writes, requests and renders that follow it finish. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
