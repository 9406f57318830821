import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'history.csv', mimeType: 'text/csv', text: 'pH\n7.4\n' };

function readSharedText() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri).text();
}

it('shares the file under its name and MIME type', async () => {
  await shareFile(CSV_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/history\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('writes the text to the shared file', async () => {
  await shareFile(CSV_FILE);
  expect(await readSharedText()).toBe(CSV_FILE.text);
});

it('replaces an earlier file of the same name', async () => {
  await shareFile(CSV_FILE);
  await shareFile({ ...CSV_FILE, text: 'pH\n' });
  expect(await readSharedText()).toBe('pH\n');
});
