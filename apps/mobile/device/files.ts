import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../src/services/files';

const APPLE_TYPES = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

/** Holds the copies of picked and shared files. A receiving app may read one after `share` ends. */
function openTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'transfer');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceFiles: FileService = {
  async pick() {
    // Providers label CSV in many ways, so a type filter would grey out real exports.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    await file.move(openTransferDirectory(), { overwrite: true });
    return { name: asset.name, size: file.size, text: () => file.text() };
  },
  async share({ name, mimeType, text }) {
    const file = new File(openTransferDirectory(), name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  },
  deleteCachedCopies: () => openTransferDirectory().delete(),
};
