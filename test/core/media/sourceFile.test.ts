import { getFileExtension } from '@/core/media/sourceFile';

test('prefers the MIME type to the name of the file', () => {
  expect(getFileExtension({ uri: 'file:///a.jpeg', kind: 'photo', mimeType: 'image/heic' })).toBe(
    'heic',
  );
});

test('uses the extension of the URI without a MIME type', () => {
  expect(getFileExtension({ uri: 'file:///a.MOV', kind: 'video', mimeType: null })).toBe('mov');
});

test('uses the default of the kind without either', () => {
  expect(getFileExtension({ uri: 'file:///a', kind: 'video', mimeType: null })).toBe('mp4');
});
