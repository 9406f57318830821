import { act, screen } from '@testing-library/react-native';
import { CareTiles } from '@/components/dashboard/CareTiles';
import { buildTub } from '../dev/testing/fixtures';
import { advanceTime, renderApp } from '../dev/testing/renderApp';

jest.mock('@/components/dashboard/CareTiles', () => ({ CareTiles: jest.fn(() => null) }));

const tubs = [buildTub()];

describe('the first pull', () => {
  test('shows a skeleton, and not Tub Setup, until it ends', async () => {
    await renderApp({ tubs, beforeRender: ({ api }) => api.setFault({ delayMs: 5000 }) });
    expect(screen.getByRole('progressbar', { name: 'Getting your records' })).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('Log your first water test')).toBeOnTheScreen();
  });

  test('can be retried when the server is unreachable', async () => {
    const { api, user } = await renderApp({
      tubs,
      beforeRender: (context) => context.api.setFault({ drop: 'request' }),
    });
    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
    api.clearFault();

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime();

    expect(screen.getByText('Log your first water test')).toBeOnTheScreen();
  });

  test('can be left by signing out', async () => {
    const { user } = await renderApp({ beforeRender: ({ api }) => api.setFault({ status: 500 }) });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

test('a screen that throws offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  CareTiles.mockImplementation(() => {
    throw new Error('CareTiles failed to render');
  });
  const { user } = await renderApp({ tubs });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  CareTiles.mockReturnValue(null);
  consoleError.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(await screen.findByText('Log your first water test')).toBeOnTheScreen();
});

test('an unmounted app no longer syncs', async () => {
  const { api, services } = await renderApp({ tubs });
  screen.unmount();
  await advanceTime();
  api.requests.length = 0;

  act(() => services.connectivity.setOnline(false));
  act(() => services.connectivity.setOnline(true));
  await advanceTime();

  expect(api.requests).toEqual([]);
});
