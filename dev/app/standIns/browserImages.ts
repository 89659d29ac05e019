import type { ImageService } from '@tokkun/mobile/src/services/images';
import { captureRef } from 'react-native-view-shot';

/** Downloads the picture, since a desktop browser has no share sheet. */
export const browserImages: ImageService = {
  capture: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  async share(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'tokkun.png' }).click();
  },
};
