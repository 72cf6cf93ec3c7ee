import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { createDeviceFilePicker } from '../../../apps/mobile/src/platform/file-picker.ts';
import { readChosenFiles } from '../../../apps/mobile/src/features/transfer/pick/pick-import.ts';
import { launchAppAsMember, pressControl } from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { documentPicker } from '../support/device.ts';
import { listViewProblems } from '../support/view-problems.ts';

const WATCHED_CSV = [
  'Date,Name,Year,Letterboxd URI',
  '2024-03-01,Amélie,2001,https://boxd.it/a',
  '2024-03-02,千と千尋の神隠し,2001,https://boxd.it/b',
].join('\r\n');

/** Returns the picker's copy of the file. Without `bytes`, the copy does not exist. */
function offerFile(name: string, bytes?: Uint8Array) {
  const copy = new File(Paths.cache, name);
  if (bytes) copy.write(bytes);
  const assets = [{ name, uri: copy.uri, lastModified: 0 }];
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return copy;
}

async function chooseFiles() {
  launchAppAsMember('/settings/import');
  await pressControl('button', 'Choose files');
}

describe('file picker', () => {
  beforeEach(() => void startBackend());

  test('a ZIP file is previewed, and its temporary copy is deleted', async () => {
    const copy = offerFile('letterboxd.zip', zipSync({ 'watched.csv': strToU8(WATCHED_CSV) }));

    await chooseFiles();

    expect(await screen.findByText('Import 2 titles')).toBeVisible();
    expect(listViewProblems()).toEqual([]);
    expect(copy.exists).toBe(false);
  });

  test("Expo's TextDecoder reads a byte order mark and text beyond ASCII", async () => {
    jest.useFakeTimers();
    offerFile('watched.csv', strToU8(`\ufeff${WATCHED_CSV}`));

    const reading = readChosenFiles(await createDeviceFilePicker().pickFiles(), 'UTC');
    await jest.advanceTimersByTimeAsync(1_000);
    const { content } = await reading;

    expect(content.items.map(({ title }) => title)).toEqual(['Amélie', '千と千尋の神隠し']);
  });

  test('a file that cannot be read is reported', async () => {
    offerFile('missing.csv');

    await chooseFiles();

    expect(await screen.findByText(/could not be opened/)).toBeVisible();
  });

  test('a failing picker is reported', async () => {
    documentPicker.getDocumentAsync.mockRejectedValue(new Error('No activity found'));

    await chooseFiles();

    expect(await screen.findByText('Something went wrong, try again')).toBeOnTheScreen();
  });

  test('cancelling gives no files', async () => {
    expect(await createDeviceFilePicker().pickFiles()).toEqual([]);
  });
});
