import { fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { pressControl } from '../../dev/testing/pressControl';
import { advanceTime, renderApp, TEST_CREDENTIALS } from '../../dev/testing/renderApp';

async function renderFilledSignIn(password = TEST_CREDENTIALS.password) {
  const app = await renderApp({ isSignedIn: false });
  await pressControl('button', 'Sign in');
  fireEvent.changeText(screen.getByLabelText('Email'), TEST_CREDENTIALS.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return app;
}

describe('Sign in', () => {
  it('shows "Can\'t connect" when the server is unreachable', async () => {
    const { api } = await renderFilledSignIn();
    api.setFault({ drop: 'request' });

    await pressControl('button', 'Sign in');

    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
  });

  it('is busy until the request timeout', async () => {
    const { api } = await renderFilledSignIn();
    api.setFault({ delayMs: 2 * REQUEST_TIMEOUT_MS });

    await pressControl('button', 'Sign in');
    await advanceTime(REQUEST_TIMEOUT_MS - 1);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('signs in on a retry after a timeout', async () => {
    const { api } = await renderFilledSignIn();
    api.setFault({ delayMs: 2 * REQUEST_TIMEOUT_MS });
    await pressControl('button', 'Sign in');
    await advanceTime(REQUEST_TIMEOUT_MS);
    api.clearFault();

    await pressControl('button', 'Try again');

    expect(screen.getByText('Set up your tub')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    await renderFilledSignIn('not the password');

    await pressControl('button', 'Sign in');

    expect(screen.getByText("That email and password don't match")).toBeOnTheScreen();
  });

  it('reports a rate limit', async () => {
    const { api } = await renderFilledSignIn();
    api.setFault({ status: 429 });

    await pressControl('button', 'Sign in');

    expect(screen.getByText('Too many tries')).toBeOnTheScreen();
  });
});

describe('after a session expires', () => {
  function renderExpiredSession() {
    return renderApp({ beforeRender: ({ api }) => api.setFault({ status: 401 }) });
  }

  it('says that the records are safe', async () => {
    await renderExpiredSession();

    expect(screen.getByText('Your records are safe.')).toBeOnTheScreen();
  });

  it('prefills the email', async () => {
    await renderExpiredSession();

    await pressControl('button', 'Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_CREDENTIALS.email);
  });
});
