export type ArchiveErrorCode =
  'foreign' | 'truncated' | 'corrupt' | 'corruptMedia' | 'newerVersion' | 'unsafePath' | 'tooLarge';

/** The archive itself is at fault, as opposed to the storage that it is read from. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
  }
}

export class InsufficientSpaceError extends Error {
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(`requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}.`);
    this.name = 'InsufficientSpaceError';
    this.missingBytes = requiredBytes - availableBytes;
  }
}
