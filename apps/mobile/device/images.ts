import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageService } from '../src/services/images';
import { openTransferDirectory } from './files';

export const deviceImages: ImageService = {
  async capture(viewRef) {
    // A `tmpfile` result would be outside the directory that `deleteCachedCopies` clears.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = new File(openTransferDirectory(), 'tokkun.png');
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
  share: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
