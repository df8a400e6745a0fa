import { Directory, File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

/** The error codes of a dismissed directory picker on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    pickFile: async () => {
      // No type filter: providers report CSV and ZIP files under many different MIME types.
      const { result: file } = await File.pickFileAsync({ multipleFiles: false });
      return file && { uri: file.uri, name: file.name, byteCount: file.size };
    },
    pickDirectory: async () => {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { createFile: async (name, mimeType) => directory.createFile(name, mimeType).uri };
      } catch (error) {
        if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
          return null;
        throw error;
      }
    },
  };
}
