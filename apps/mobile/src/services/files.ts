export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileService {
  /** Gives null when the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  share(file: OutgoingFile): Promise<void>;
  /** Deletes the app's own copies of picked and shared files. */
  deleteCachedCopies(): void;
}
