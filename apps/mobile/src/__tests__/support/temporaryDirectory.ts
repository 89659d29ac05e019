import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = mkdtempSync(join(tmpdir(), 'tokkun-'));
afterAll(() => rmSync(root, { recursive: true }));

/** An empty directory that is deleted after the test file. */
export const createTemporaryDirectory = () => mkdtempSync(join(root, 'test-'));
