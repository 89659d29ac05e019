import { join } from 'node:path';

import camelCase from 'lodash/camelCase';

import { writeFormattedFile } from '../writeFormattedFile';
import { ART_KINDS, listArtworks, THEMES_DIRECTORY } from './artworks';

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
