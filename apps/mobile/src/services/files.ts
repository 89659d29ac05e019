import type { ByteSource } from '@tokkun/transfer';

export interface PickedFile extends ByteSource {
  name: string;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv' | 'text/plain';
  text: string;
}

export interface FileService {
  /** Gives null when the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet, which does not report what the user did. */
  share(file: OutgoingFile): Promise<void>;
  /** Stores `file` where the user chooses. Returns false if they cancel. */
  save(file: OutgoingFile): Promise<boolean>;
  /** Deletes the app's own copies of picked and shared files. */
  deleteCachedCopies(): Promise<void>;
}
