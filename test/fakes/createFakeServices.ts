import { createFakeAppState } from './appState';
import { createFakeCamera } from './camera';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileSystem } from './fileSystem';
import { createFakeImageProcessor } from './imageProcessor';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocation } from './location';
import { createFakeMediaPicker } from './mediaPicker';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakeSharing } from './sharing';
import { createFakeSpeciesLookup } from './speciesLookup';
import { createNodeSqlDriver } from './sqlDriver';
import { createFakeTileSource } from './tileSource';
import { createFakeVideoPlayer } from './videoPlayer';
import { createFakeWebView } from './webView';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createAsyncSpy() {
  return jest.fn().mockResolvedValue(undefined);
}

export function createFakeServices(fileSystem = createFakeFileSystem()) {
  return {
    appVersion: '1.2.3',
    openSqlDriver: async () => createNodeSqlDriver(),
    getDeviceLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
    appearance: { setNativeTheme: jest.fn() },
    appState: createFakeAppState(),
    camera: createFakeCamera(fileSystem),
    clipboard: { copyText: createAsyncSpy() },
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: { playSuccess: jest.fn(), playImpact: jest.fn() },
    imageProcessor: createFakeImageProcessor(fileSystem),
    keepAwake: { runTask: <Result>(task: () => Promise<Result>) => task() },
    keyValueStorage: createFakeKeyValueStorage(),
    linking: { openUrl: createAsyncSpy(), openSettings: createAsyncSpy() },
    location: createFakeLocation(),
    mediaPicker: createFakeMediaPicker(fileSystem),
    photoLibrary: createFakePhotoLibrary(),
    sharing: createFakeSharing(),
    speciesLookup: createFakeSpeciesLookup(),
    tileSource: createFakeTileSource(),
    videoPlayer: createFakeVideoPlayer(),
    webView: createFakeWebView(),
  };
}
