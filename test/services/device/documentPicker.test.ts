import { Directory, File } from 'expo-file-system';

import { createDeviceDocumentPicker } from '@/services/device/documentPicker';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

const documentPicker = createDeviceDocumentPicker();

function rejectDirectoryPicker(code: string) {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(Object.assign(new Error(), { code }));
}

test('a dismissed file picker gives null', async () => {
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ canceled: true, result: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test.each([
  ['iOS', 'ERR_FILE_PICKING_CANCELLED'],
  ['Android', 'ERR_PICKER_CANCELLED'],
])('a dismissed directory picker gives null on %s', async (_platform, code) => {
  rejectDirectoryPicker(code);

  expect(await documentPicker.pickDirectory()).toBeNull();
});

test('any other error of the directory picker is rethrown', async () => {
  rejectDirectoryPicker('ERR_PICKING_IN_PROGRESS');

  await expect(documentPicker.pickDirectory()).rejects.toHaveProperty(
    'code',
    'ERR_PICKING_IN_PROGRESS',
  );
});
