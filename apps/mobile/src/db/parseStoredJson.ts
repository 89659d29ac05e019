/**
 * SQLite can return a long text from a corrupt overflow page without an error. For such a `text`
 * this throws SQLite's own "malformed JSON", which `isCorruptionError` accepts.
 */
export function parseStoredJson<Value>(text: string): Value {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('A stored column holds malformed JSON', { cause });
  }
}
