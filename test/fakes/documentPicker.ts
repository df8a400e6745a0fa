import type { PickedFile } from '@/services/documentPicker';

import type { FakeFileSystem } from './fileSystem';

const PICKED_DIRECTORY = 'content://picked/';

/** `pickFile` is cancelled until `setPickedFile` is called. */
export function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const createdUris: string[] = [];
  let pickedFile: PickedFile | null = null;

  function addFile(name: string, bytes: Uint8Array) {
    const uri = PICKED_DIRECTORY + name;
    fileSystem.files.set(uri, { bytes, modifiedAt: Date.now() });
    return uri;
  }

  return {
    createdUris,
    setPickedFile: (name: string, content: string | Uint8Array) => {
      const bytes = new Uint8Array(Buffer.from(content));
      pickedFile = { uri: addFile(name, bytes), name, byteCount: bytes.length };
    },
    pickFile: async () => pickedFile,
    pickDirectory: async () => ({
      createFile: async (name: string) => {
        const uri = addFile(name, new Uint8Array());
        createdUris.push(uri);
        return uri;
      },
    }),
  };
}
