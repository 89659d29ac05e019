import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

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
