// Usage: npm run art:logos
// Both packages offer their logo only as a DOM component, and react-native-svg cannot draw Google's.
import assert from 'node:assert';
import { join } from 'node:path';

import { Google } from '@ridemountainpig/svgl-react';
import noop from 'lodash/noop';
import { createElement, type ReactElement } from 'react';
import AppleSignInButton from 'react-apple-signin-auth';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/assets/sign-in';
/** Four pixels for each point of the button's height. */
const HEIGHT_PX = 208;

const LOGO_ELEMENTS: Record<string, ReactElement> = {
  apple: createElement(AppleSignInButton, {
    uiType: 'light',
    authOptions: { clientId: '', scope: '', redirectURI: '' },
    onSuccess: noop,
    onError: noop,
  }),
  google: createElement(Google),
};

async function renderLogos(): Promise<void> {
  for (const [name, element] of Object.entries(LOGO_ELEMENTS)) {
    const [svg] = renderToStaticMarkup(element).match(/<svg.*<\/svg>/s) ?? [];
    assert(svg, `The ${name} element renders no <svg>`);
    await sharp(Buffer.from(svg))
      .resize({ height: HEIGHT_PX })
      .webp({ lossless: true })
      .toFile(join(OUTPUT_DIRECTORY, `${name}.webp`));
  }
}

void renderLogos();
