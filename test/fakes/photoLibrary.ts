import { createFakePermission } from './permission';

export function createFakePhotoLibrary() {
  return {
    permission: createFakePermission(),
    saveFile: jest.fn(async (_uri: string) => {}),
  };
}
