import { existsSync } from 'node:fs';
import { join } from 'node:path';

import camelCase from 'lodash/camelCase';

import { writeFormattedFile } from '../writeFormattedFile';
import { ART_KINDS, listArtworks, listWorldIds, THEMES_DIRECTORY } from './artworks';

/** Metro bundles only what is imported by a literal path, so each image needs its own line. */
export function writeImageIndex(worldId: string): Promise<void> {
  const imports: string[] = [];
  const properties = ART_KINDS.map((kind) => {
    const entries = listArtworks(worldId, kind).map(({ name }) => {
      const identifier = camelCase(`${kind}-${name}`);
      imports.push(`import ${identifier} from './${kind}/${name}.webp';`);
      return `'${name}': ${identifier}`;
    });
    return `${kind}: { ${entries.join(', ')} }`;
  });
  return writeFormattedFile(
    join(THEMES_DIRECTORY, worldId, 'images.ts'),
    `// Written by \`npm run art:render\`.
    ${imports.join('\n')}

    export const images = { ${properties.join(', ')} };`,
  );
}

/** Each world's images are behind an inline require, so the app registers only those that it shows. */
export function writeWorldIndex(): Promise<void> {
  const entries = listWorldIds()
    .filter((worldId) => existsSync(join(THEMES_DIRECTORY, worldId, 'images.ts')))
    .map((worldId) => `['${worldId}', () => require('./themes/${worldId}/images').images]`);
  return writeFormattedFile(
    join(THEMES_DIRECTORY, '../worldImages.ts'),
    `// Written by \`npm run art:render\`.
    /* eslint-disable @typescript-eslint/no-require-imports */
    export type ImageKind = ${ART_KINDS.map((kind) => `'${kind}'`).join(' | ')};
    type WorldImages = Record<ImageKind, Partial<Record<string, number>>>;

    export const worldImageLoaders = new Map<string, () => WorldImages>([${entries.join(', ')}]);`,
  );
}
