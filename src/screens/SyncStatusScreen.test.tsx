import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTub } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { advanceTime, renderApp } from '../../dev/testing/renderApp';

const tubs = [buildTub()];

async function saveTestWithNotes(notes) {
  await pressControl('button', 'New test');
  fireEvent.changeText(screen.getByLabelText(/^pH(,|$)/), '7');
  fireEvent.changeText(screen.getByLabelText(/^Notes/), notes);
  await advanceTime();
  await pressControl('button', 'Save and see my plan');
  await pressControl('button', 'Back');
}

/** The form accepts no text that the server refuses, so the request is altered on its way. */
async function renderRejectedTest() {
  const context = await renderApp({ tubs });
  const { api } = context;
  const sendRequest = api.sendRequest.bind(api);
  jest
    .spyOn(api, 'sendRequest')
    .mockImplementation((request) =>
      sendRequest(JSON.parse(JSON.stringify(request).replace('"Refused"', '"\\u0000"'))),
    );
  await saveTestWithNotes('Refused');
  await pressControl('button', /^1 item not synced/);
  return context;
}

test('a save that is on its way shows no notice', async () => {
  const { api } = await renderApp({ tubs });
  api.setFault({ delayMs: 10_000 });

  await saveTestWithNotes('Clear');

  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});

test('the notice of a failed sync stays during a retry', async () => {
  const { api } = await renderApp({ tubs });
  api.setFault({ status: 503 });
  await saveTestWithNotes('Clear');
  api.setFault({ delayMs: 10_000 });

  await advanceTime(5000);

  expect(screen.getByText("Can't sync right now")).toBeOnTheScreen();
});

test('an offline start shows the last sync and the waiting changes', async () => {
  const { services, restartApp } = await renderApp({ tubs });
  act(() => services.connectivity.setOnline(false));
  await advanceTime(600_000);
  await saveTestWithNotes('Clear');
  await restartApp();

  await pressControl('button', /^You're offline/);

  expect(screen.getByText('Today, 18:00')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

test('Sync now does not wait for the backoff', async () => {
  const { api, serverAccount } = await renderApp({ tubs });
  api.setFault({ status: 503 });
  await saveTestWithNotes('Clear');
  await advanceTime(600_000);
  await pressControl('button', /^Can't sync right now/);
  api.clearFault();

  await pressControl('button', 'Sync now');

  expect(serverAccount.records.listRecords('tests')).toHaveLength(1);
});

test('a rejection shows a toast and names the field', async () => {
  await renderRejectedTest();

  expect(screen.getByText(/^A change couldn't be synced/)).toBeOnTheScreen();
  expect(screen.getByText(`The "Notes" entry couldn't be accepted.`)).toBeOnTheScreen();
});

test('Correct opens the test, and saving it syncs', async () => {
  const { serverAccount } = await renderRejectedTest();

  await pressControl('button', /^Correct Water test/);
  fireEvent.changeText(await screen.findByDisplayValue('Refused'), 'Corrected');
  await advanceTime();
  await pressControl('button', /^Save/);

  expect(serverAccount.records.listRecords('tests')).toMatchObject([{ notes: 'Corrected' }]);
});

test('Discard asks, then removes the test', async () => {
  await renderRejectedTest();

  await pressControl('button', /^Discard Water test/);
  await pressControl('button', 'Discard change');
  await pressControl('button', 'Back');

  expect(screen.getByText('Log your first water test')).toBeOnTheScreen();
});
