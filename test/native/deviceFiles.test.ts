import { deviceFiles } from '@tokkun/mobile/device/files';
import { deviceImages } from '@tokkun/mobile/device/images';
import { readWholeText } from '@tokkun/transfer';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { acceptSaveDialog, cancelSaveDialog, readLastSharedFile } from './support/files';

const CSV = { name: 'sets.csv', mimeType: 'text/csv', text: 'Träge, 重い' } as const;

function pickCsv() {
  const copy = new File(Paths.cache, 'picker-copy');
  copy.create({ overwrite: true });
  copy.write(CSV.text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: CSV.name, uri: copy.uri }] });
  return deviceFiles.pick();
}

test('a picked file has its original name, its size in bytes and its text', async () => {
  const file = await pickCsv();
  expect([file.name, file.size, await readWholeText(file)]).toEqual([CSV.name, 14, CSV.text]);
});

test('a picked file can be read from any offset', async () => {
  const file = await pickCsv();
  expect(Buffer.from(await file.slice(4, 6).arrayBuffer()).toString()).toBe('ge');
});

test('cancelling the picker gives null', async () => {
  expect(await deviceFiles.pick()).toBeNull();
});

test('a shared file has its type for both platforms', async () => {
  await deviceFiles.share(CSV);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/sets\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('sharing a name again replaces the earlier text', async () => {
  await deviceFiles.share(CSV);
  await deviceFiles.share({ ...CSV, text: 'new' });
  expect(await readLastSharedFile()).toEqual({ name: CSV.name, text: 'new' });
});

test('a saved file is stored where the user chose', async () => {
  const directory = acceptSaveDialog();
  expect(await deviceFiles.save(CSV)).toBe(true);
  expect(await new File(directory, CSV.name).text()).toBe(CSV.text);
});

test('cancelling the save dialog gives false', async () => {
  cancelSaveDialog();
  expect(await deviceFiles.save(CSV)).toBe(false);
});

test('a save that fails rejects and leaves no partial file', async () => {
  const directory = acceptSaveDialog();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(deviceFiles.save(CSV)).rejects.toThrow('ENOSPC');
  expect(directory.list()).toEqual([]);
});

test('a captured picture is stored decoded', async () => {
  expect(await new File(await deviceImages.capture({ current: null })).text()).toBe('picture');
});

test('deleting the cached copies removes a captured picture', async () => {
  const uri = await deviceImages.capture({ current: null });
  await deviceFiles.deleteCachedCopies();
  expect(new File(uri).exists).toBe(false);
});

test('deleting the cached copies removes picked and shared files', async () => {
  await pickCsv();
  await deviceFiles.share(CSV);
  await deviceFiles.deleteCachedCopies();
  expect(Paths.cache.list()).toEqual([]);
});
