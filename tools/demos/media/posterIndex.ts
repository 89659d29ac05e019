import { writeFileSync } from 'node:fs';

import camelCase from 'lodash/camelCase';
import { format, resolveConfig } from 'prettier';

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
  writeFileSync(
    POSTER_INDEX,
    await format(source, { ...(await resolveConfig(POSTER_INDEX)), filepath: POSTER_INDEX }),
  );
}
