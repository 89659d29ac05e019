import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface TextFile {
  name: string;
  text: string;
}

const FIXTURES = join(__dirname, '../../packages/transfer/src/__tests__/fixtures');

export const csvFixture = (layout: string): TextFile => ({
  name: `${layout}.csv`,
  text: readFileSync(join(FIXTURES, `${layout}.csv`), 'utf8'),
});
