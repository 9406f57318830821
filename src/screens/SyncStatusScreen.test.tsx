import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTub } from '../../dev/testing/fixtures';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';

const tubs = [buildTub()];

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

async function saveTestWithNotes(user, notes) {
  await pressButton(user, 'New test');
  fireEvent.changeText(screen.getByLabelText(/^pH(,|$)/), '7');
  fireEvent.changeText(screen.getByLabelText(/^Notes/), notes);
  await advanceTime();
  await pressButton(user, 'Save and see my plan');
  await advanceTime();
  await pressButton(user, 'Back');
}

/** The form accepts no text that the server refuses, so the request is altered on its way. */
async function renderRejectedTest() {
  const context = await renderApp({ tubs });
  const { api, user } = context;
  const sendRequest = api.sendRequest.bind(api);
  jest
    .spyOn(api, 'sendRequest')
    .mockImplementation((request) =>
      sendRequest(JSON.parse(JSON.stringify(request).replace('"Refused"', '"\\u0000"'))),
    );
  await saveTestWithNotes(user, 'Refused');
  await pressButton(user, /^1 item not synced/);
  return context;
}

test('a save that is on its way shows no notice', async () => {
  const { api, user } = await renderApp({ tubs });
  api.setFault({ delayMs: 10_000 });

  await saveTestWithNotes(user, 'Clear');

  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});

test('the notice of a failed sync stays during a retry', async () => {
  const { api, user } = await renderApp({ tubs });
  api.setFault({ status: 503 });
  await saveTestWithNotes(user, 'Clear');
  api.setFault({ delayMs: 10_000 });

  await advanceTime(5000);

  expect(screen.getByText("Can't sync right now")).toBeOnTheScreen();
});

test('an offline start shows the last sync and the waiting changes', async () => {
  const { services, user, restartApp } = await renderApp({ tubs });
  act(() => services.connectivity.setOnline(false));
  await advanceTime(600_000);
  await saveTestWithNotes(user, 'Clear');
  await restartApp();

  await pressButton(user, /^You're offline/);

  expect(screen.getByText('Today, 18:00')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

test('Sync now does not wait for the backoff', async () => {
  const { api, user, serverAccount } = await renderApp({ tubs });
  api.setFault({ status: 503 });
  await saveTestWithNotes(user, 'Clear');
  await advanceTime(600_000);
  await pressButton(user, /^Can't sync right now/);
  api.clearFault();

  await pressButton(user, 'Sync now');
  await advanceTime();

  expect(serverAccount.records.listRecords('tests')).toHaveLength(1);
});

test('a rejection shows a toast and names the field', async () => {
  await renderRejectedTest();

  expect(screen.getByText(/^A change couldn't be synced/)).toBeOnTheScreen();
  expect(screen.getByText(`The "Notes" entry couldn't be accepted.`)).toBeOnTheScreen();
});

test('Correct opens the test, and saving it syncs', async () => {
  const { user, serverAccount } = await renderRejectedTest();

  await pressButton(user, /^Correct Water test/);
  fireEvent.changeText(await screen.findByDisplayValue('Refused'), 'Corrected');
  await advanceTime();
  await pressButton(user, /^Save/);
  await advanceTime();

  expect(serverAccount.records.listRecords('tests')).toMatchObject([{ notes: 'Corrected' }]);
});

test('Discard asks, then removes the test', async () => {
  const { user } = await renderRejectedTest();

  await pressButton(user, /^Discard Water test/);
  await pressButton(user, 'Discard change');
  await advanceTime();
  await pressButton(user, 'Back');

  expect(screen.getByText('Log your first water test')).toBeOnTheScreen();
});
