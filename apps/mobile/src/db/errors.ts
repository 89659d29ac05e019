// expo-sqlite exposes SQLite's result code only within the message.
const CORRUPTION =
  /database disk image is malformed|file is not a database|malformed database schema|malformed JSON/;
const STORAGE_FULL = /disk is full|SQLITE_FULL|ENOSPC|No space left|out of space|enough space/;

export const isCorruptionError = (error: unknown): boolean => CORRUPTION.test(String(error));

/** Covers SQLite, AsyncStorage and file writes. */
export const isStorageFullError = (error: unknown): boolean => STORAGE_FULL.test(String(error));
