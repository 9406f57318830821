import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { createClosableStorage } from './createClosableStorage';

it('rejects a write after it is closed', async () => {
  const storage = createClosableStorage(new MemoryStorage());

  await storage.close();

  await expect(storage.setMany([['key', 'value']])).rejects.toThrow('closed');
});

it('finishes closing only after a write in progress has ended', async () => {
  const baseStorage = new MemoryStorage();
  const events = [];
  jest.spyOn(baseStorage, 'setMany').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('written');
  });
  const storage = createClosableStorage(baseStorage);
  void storage.setMany([['key', 'value']]);

  await storage.close();
  events.push('closed');

  expect(events).toEqual(['written', 'closed']);
});
