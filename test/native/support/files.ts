import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import uniqueId from 'lodash/uniqueId';
import { Share } from 'react-native';

import type { TextFile } from '../../support/csvFixture';
import type { App } from './app';
import type { Name } from './elements';

/** Presses a button that opens the document picker, and picks this file. */
export async function pickFile(app: App, button: Name, { name, text }: TextFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  const assets = [{ name, uri: file.uri, size: file.size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await app.press(button);
}

/** Makes the system's save dialog, on either platform, save into the returned directory. */
export function acceptSaveDialog() {
  const directory = new Directory(Paths.document, uniqueId('saved-'));
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
    await new File(url!).copy(directory);
    return { action: Share.sharedAction };
  });
  return directory;
}

export function cancelSaveDialog() {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
}

/** Presses a button that saves a file, and returns that file. */
export async function saveFile(app: App, button: Name): Promise<TextFile> {
  const directory = acceptSaveDialog();
  await app.press(button);
  const [file] = directory.list() as File[];
  return { name: file.name, text: await file.text() };
}

export async function readLastSharedFile(): Promise<TextFile> {
  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  return { name: file.name, text: await file.text() };
}
