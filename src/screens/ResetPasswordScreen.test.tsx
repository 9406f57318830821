import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../dev/testing/pressControl';
import { renderApp, TEST_CREDENTIALS } from '../../dev/testing/renderApp';

it('goes back from the code step to the email step', async () => {
  await renderApp({ isSignedIn: false });
  await pressControl('button', 'Sign in');
  await pressControl('button', /^Forgot/);
  fireEvent.changeText(screen.getByLabelText('Email'), TEST_CREDENTIALS.email);
  await pressControl('button', 'Send code');

  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
