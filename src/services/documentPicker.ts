export interface PickedFile {
  /** On Android, the user's original: read or copy it, and never move or delete it. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface PickedDirectory {
  /** Creates an empty file and returns a URI for `FileSystem.appendBytes`. */
  createFile: (name: string, mimeType: string) => Promise<string>;
}

/** Both methods return null when the user cancels. */
export interface DocumentPicker {
  pickFile: () => Promise<PickedFile | null>;
  pickDirectory: () => Promise<PickedDirectory | null>;
}
