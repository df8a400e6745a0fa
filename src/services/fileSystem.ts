export interface FileInfo {
  byteCount: number;
  /** Milliseconds since the epoch. A copy or a move can keep the time of its source. */
  modifiedAt: number;
}

/** URIs are absolute, and directory URIs end with a slash. A write needs an existing directory. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Free space of the internal storage. */
  getAvailableBytes: () => Promise<number>;
  /** Returns null when the file does not exist. */
  getFileInfo: (uri: string) => Promise<FileInfo | null>;
  /** Total size of all files below `directoryUri`; 0 when it does not exist. */
  getDirectoryBytes: (directoryUri: string) => Promise<number>;
  /** Names of the files directly in `directoryUri`; empty when it does not exist. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory: (directoryUri: string) => Promise<void>;
  /** Deletes recursively, and succeeds when the directory does not exist. */
  deleteDirectory: (directoryUri: string) => Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Rejects when `destinationUri` exists. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Rejects when `destinationUri` exists. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** For the app's own files only. Returns fewer than `byteCount` bytes at the end of the file. */
  readRange: (uri: string, offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Creates or replaces one of the app's own files. */
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
}
