import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime } from './renderApp';

/** Calls every recorded listener, so clear the `AppState.addEventListener` mock before each test. */
export async function returnToForeground() {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  const listeners = calls.filter(([event]) => event === 'change').map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();
}
