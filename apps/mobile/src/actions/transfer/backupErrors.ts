import { FileError } from '@tokkun/transfer';

export function createCorruptBackupError(reason: string, cause?: unknown): FileError {
  return new FileError(`This backup is damaged: ${reason}. Choose another copy of it.`, { cause });
}

export function createInvalidTableError(tableName: string, cause?: unknown): FileError {
  const subject = tableName.replace(/_/g, ' ');
  return createCorruptBackupError(
    `its table of ${subject} holds a value that is not allowed`,
    cause,
  );
}
