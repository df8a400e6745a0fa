import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Services } from '@/services/services';

import appConfig from '../app.json';
import { openNotebook } from './notebooks';
import { readPreviewOptions } from './previewOptions';
import { createPreviewCamera } from './services/camera';
import { createPreviewDateTimePicker } from './services/dateTimePicker';
import { createPreviewDocumentPicker } from './services/documentPicker';
import { createPreviewFileSystem } from './services/fileSystem';
import { createPreviewImageProcessor } from './services/imageProcessor';
import { createPreviewLocation } from './services/location';
import { createPreviewMediaPicker } from './services/mediaPicker';
import { createPreviewPhotoLibrary } from './services/photoLibrary';
import { createPreviewSharing } from './services/sharing';
import { createPreviewSpeciesLookup } from './services/speciesLookup';
import { createPreviewTileSource } from './services/tileSource';
import { createPreviewVideoPlayer } from './services/videoPlayer';
import { createPreviewWebView } from './services/webView';

export function createPreviewServices(): Services {
  const options = readPreviewOptions();
  const fileSystem = createPreviewFileSystem(options.notebook);
  return {
    appVersion: appConfig.expo.version,
    openSqlDriver: () => openNotebook(options.notebook, fileSystem),
    getDeviceLocales: getLocales,
    appearance: {
      setNativeTheme: (theme) => {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
    appState: {
      isForeground: () => !document.hidden,
      subscribe: (onChange) => {
        document.addEventListener('visibilitychange', onChange);
        return () => document.removeEventListener('visibilitychange', onChange);
      },
    },
    camera: createPreviewCamera(options),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    dateTimePicker: createPreviewDateTimePicker(),
    documentPicker: createPreviewDocumentPicker(fileSystem),
    fileSystem,
    haptics: { playSuccess: () => undefined, playImpact: () => undefined },
    imageProcessor: createPreviewImageProcessor(),
    keepAwake: { runTask: (task) => task() },
    keyValueStorage: AsyncStorage,
    linking: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openSettings: async () => location.assign('/?deny=&fix=good'),
    },
    location: createPreviewLocation(options),
    mediaPicker: createPreviewMediaPicker(options),
    photoLibrary: createPreviewPhotoLibrary(options),
    sharing: createPreviewSharing(),
    speciesLookup: createPreviewSpeciesLookup(options),
    tileSource: createPreviewTileSource(options),
    videoPlayer: createPreviewVideoPlayer(),
    webView: createPreviewWebView(),
  };
}
