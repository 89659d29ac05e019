import camelCase from 'lodash/camelCase';

import { writeFormattedFile } from '../../writeFormattedFile';
import { POSTER_INDEX } from './files';

/** Metro bundles only what is imported by a literal path, so each poster needs its own line. */
export async function writePosterIndex(videoIds: string[]): Promise<void> {
  const posters = videoIds.toSorted().map((id) => ({ id, name: camelCase(`poster-${id}`) }));
  const source = `// Written by \`npm run demos:render\`.
    ${posters.map(({ id, name }) => `import ${name} from './${id}.webp';`).join('\n')}

    /** Each clip's still, by video id. */
    export const posters: Record<string, number> = {
      ${posters.map(({ id, name }) => `'${id}': ${name},`).join('\n')}
    };`;
  await writeFormattedFile(POSTER_INDEX, source);
}
