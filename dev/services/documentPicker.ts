import type { DocumentPicker } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import { chooseFiles } from './chooseFiles';

export function createPreviewDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    pickFile: async () => {
      const [file] = await chooseFiles();
      return file
        ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size }
        : null;
    },
    pickDirectory: async () => ({
      createFile: async (name) => {
        const uri = `${fileSystem.cacheDirectory}picked/${encodeURIComponent(name)}`;
        await fileSystem.writeBytes(uri, new Uint8Array());
        return uri;
      },
    }),
  };
}
