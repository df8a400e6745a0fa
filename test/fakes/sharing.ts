export function createFakeSharing() {
  return {
    shareFile: jest.fn(async (_uri: string, _mimeType: string) => {}),
    shareText: jest.fn(async (_text: string) => {}),
  };
}
