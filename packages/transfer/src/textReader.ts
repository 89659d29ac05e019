import { checkFileSize, FileError } from './errors';
import { unpaced, type Pace } from './pace';

/** The part of `Blob` that reading needs. */
export interface ByteSource {
  /** In bytes. */
  size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

interface TextChunk {
  text: string;
  /** The share of the file that has been read. */
  fraction: number;
  isLast: boolean;
}

export const CHUNK_BYTES = 96 * 1024;

export async function readBytes(file: ByteSource, start: number, end: number): Promise<Uint8Array> {
  checkFileSize(file.size);
  try {
    return new Uint8Array(await file.slice(start, Math.min(end, file.size)).arrayBuffer());
  } catch (cause) {
    throw new FileError('This file could not be read. Check that it is on this phone.', { cause });
  }
}

/** Returns a function that decodes the next chunk of `file` on each call. */
export function createTextReader(file: ByteSource): () => Promise<TextChunk> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let offset = 0;
  return async () => {
    const bytes = await readBytes(file, offset, offset + CHUNK_BYTES);
    offset += CHUNK_BYTES;
    const isLast = offset >= file.size;
    try {
      const text = decoder.decode(bytes, { stream: !isLast });
      return { text, isLast, fraction: isLast ? 1 : offset / file.size };
    } catch (cause) {
      throw createEncodingError(cause);
    }
  };
}

export function createEncodingError(cause?: unknown): FileError {
  return new FileError(
    'This file is not UTF-8 text, so letters such as é would come out wrong. Use the file as it was exported, or save it again as UTF-8 (“CSV UTF-8” in a spreadsheet).',
    { cause },
  );
}

export async function readWholeText(file: ByteSource, pace: Pace = unpaced): Promise<string> {
  const readChunk = createTextReader(file);
  const parts: string[] = [];
  for (;;) {
    const { text, fraction, isLast } = await readChunk();
    parts.push(text);
    await pace(fraction);
    if (isLast) return parts.join('');
  }
}
