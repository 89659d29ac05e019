import { FileError } from '../errors';
import { unpaced, type Pace } from '../pace';
import { isJefitFile, openJefitFile } from '../readers/jefit/openJefitFile';
import { openTable } from '../table/openTable';
import { createEncodingError, createTextReader, readBytes, type ByteSource } from '../textReader';
import type { OpenedFile } from './readHistory';
import { openTableFile } from './tableFile';

const SIGNATURE_BYTES = 64;

const WRONG_FILES: [signature: RegExp, message: string][] = [
  [/^\W*\{\s*"app":\s*"tokkun"/, 'This is a Tokkun backup. Open it with “Restore a backup”.'],
  [/^SQLite format/, 'This is another app’s backup. Use that app’s CSV export instead.'],
  [/^PK[^ -~]/, 'This is a workbook or a zip archive. Save the sheet in it as CSV.'],
];

/** Reads `file` once, to find its layout and what the user has to be asked. */
export async function openFile(file: ByteSource, pace: Pace = unpaced): Promise<OpenedFile> {
  const firstBytes = String.fromCharCode(...(await readBytes(file, 0, SIGNATURE_BYTES)));
  const [, refusal] = WRONG_FILES.find(([signature]) => signature.test(firstBytes)) ?? [];
  if (refusal) throw new FileError(refusal);
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL for every other character.
  if (/^[^]{0,4}\0[^]\0/.test(firstBytes)) throw createEncodingError();

  const { text: openingText } = await createTextReader(file)();
  if (openingText.trim() === '') throw new FileError('This file is empty. Export it again.');
  return isJefitFile(openingText)
    ? openJefitFile(file, openingText, pace)
    : openTableFile(openTable(file, openingText), pace);
}
