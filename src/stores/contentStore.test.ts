import { CONTENT_KEY } from '@/services/storage/storageKeys';
import { TEST_CREDENTIALS } from '../../dev/testing/createSeededApi';
import { seedContent } from '../../dev/testing/seedContent';
import { advanceClock, setUpDevices, TestDevice } from '../../dev/testing/TestDevice';

const getContent = (device) => device.account.contentStore.getState().content;

const editedContent = {
  ...seedContent,
  products: seedContent.products.map((product) => ({ ...product, purpose: 'Edited' })),
};

test('cached content is available after a start without a connection', async () => {
  const { device } = await setUpDevices();
  await device.setOnline(false);

  await device.restart();

  expect(getContent(device)).toEqual(seedContent);
});

test('unchanged content is not downloaded again', async () => {
  const { device } = await setUpDevices();
  const content = getContent(device);

  await device.sync();

  expect(getContent(device)).toBe(content);
});

test('edited content replaces the cached copy', async () => {
  const { api, device } = await setUpDevices();
  api.options.content = editedContent;

  await device.sync();

  expect(getContent(device)).toEqual(editedContent);
});

test('malformed content never replaces the last good copy', async () => {
  const { api, device } = await setUpDevices();
  api.options.content = { ...seedContent, products: [] };

  await device.sync();
  await device.restart();

  expect(getContent(device)).toEqual(seedContent);
});

test('an unreadable cache is downloaded again', async () => {
  const { device } = await setUpDevices();
  device.services.storage.values.set(CONTENT_KEY, '{"content":');

  await device.restart();

  expect(getContent(device)).toEqual(seedContent);
});

test('content that cannot be cached is still used', async () => {
  const { api, device } = await setUpDevices();
  api.options.content = editedContent;
  device.services.storage.shouldFailWrite = (key) => key === CONTENT_KEY;

  await device.sync();

  expect(getContent(device)).toEqual(editedContent);
});

test('content is downloaded when a retry finds the server again', async () => {
  const { api } = await setUpDevices();
  const device = new TestDevice(api);
  const session = await device.session.authApi.logIn(TEST_CREDENTIALS);
  api.setFault({ drop: 'request' });
  await device.session.startSession(session);
  await advanceClock();
  api.clearFault();

  await advanceClock(2000);

  expect(getContent(device)).toEqual(seedContent);
});
