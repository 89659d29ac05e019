import { checkFileSize, FileError } from '@tokkun/transfer';

import type { PickedFile } from '../../services/files';

export async function readPickedFile(file: PickedFile): Promise<string> {
  checkFileSize(file.size);
  return file.text().catch((cause: unknown) => {
    throw new FileError(
      'This file could not be read. Check that it is on this phone and saved as UTF-8 text.',
      { cause },
    );
  });
}
