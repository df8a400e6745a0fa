// The fixed parts of the ZIP records. Apart from `signature` and `size`, each property is the byte
// offset of a field.

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  size: 46,
  compressionMethod: 10,
  crc32: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  size: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};

export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20, recordOffset: 8 };

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
  commentLength: 20,
};
