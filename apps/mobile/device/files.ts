import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileService, OutgoingFile } from '../src/services/files';

const APPLE_TYPES = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

/** These complete the share sheet without storing the file. */
const NON_SAVING_ACTIVITIES = [
  'com.apple.UIKit.activity.CopyToPasteboard',
  'com.apple.UIKit.activity.Print',
];

/** Holds the copies of picked and shared files. A receiving app may read one after `share` ends. */
export function openTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'transfer');
  directory.create({ idempotent: true });
  return directory;
}

/** Expo's own `File.slice` reads the whole file first. */
function readRange(file: File, start: number, end: number): ArrayBuffer {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start).buffer;
  } finally {
    handle.close();
  }
}

function writeCachedCopy({ name, text }: OutgoingFile): string {
  const file = new File(openTransferDirectory(), name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

/** Unlike expo-sharing, React Native's share sheet reports a dismissal, but only on iOS. */
async function saveWithShareSheet(file: OutgoingFile): Promise<boolean> {
  const { action } = await Share.share(
    { url: writeCachedCopy(file) },
    { excludedActivityTypes: NON_SAVING_ACTIVITIES },
  );
  return action === Share.sharedAction;
}

async function saveToPickedDirectory({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!directory) return false;
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A partial file would pass for a backup.
    file.delete();
    throw error;
  }
  return true;
}

export const deviceFiles: FileService = {
  async pick() {
    // Providers label CSV in many ways, so a type filter would grey out real exports.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    await file.move(openTransferDirectory(), { overwrite: true });
    return {
      name: asset.name,
      size: file.size,
      slice: (start, end) => ({ arrayBuffer: async () => readRange(file, start, end) }),
    };
  },
  share: (file) =>
    shareAsync(writeCachedCopy(file), { mimeType: file.mimeType, UTI: APPLE_TYPES[file.mimeType] }),
  save: (file) => (Platform.OS === 'ios' ? saveWithShareSheet(file) : saveToPickedDirectory(file)),
  deleteCachedCopies: async () => openTransferDirectory().delete(),
};
