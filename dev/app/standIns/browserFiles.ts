import type { FileService } from '@tokkun/mobile/src/services/files';
import { getDocumentAsync } from 'expo-document-picker';

export const browserFiles: FileService = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ?? null;
  },
  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async save(file) {
    await browserFiles.share(file);
    return true;
  },
  // A browser makes no copies.
  async deleteCachedCopies() {},
};
