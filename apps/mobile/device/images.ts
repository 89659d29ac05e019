import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageService } from '../src/services/images';

export const deviceImages: ImageService = {
  capture: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
  share: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
