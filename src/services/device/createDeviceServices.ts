import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Services } from '../services';
import { createDeviceAppearance } from './appearance';
import { APP_VERSION } from './appInfo';
import { createDeviceAppState } from './appState';
import { createDeviceCamera } from './camera';
import { createDeviceClipboard } from './clipboard';
import { createDeviceDateTimePicker } from './dateTimePicker';
import { createDeviceDocumentPicker } from './documentPicker';
import { createDeviceFileSystem } from './fileSystem';
import { createDeviceHaptics } from './haptics';
import { createDeviceImageProcessor } from './imageProcessor';
import { createDeviceKeepAwake } from './keepAwake';
import { createDeviceLinking } from './linking';
import { createDeviceLocation } from './location';
import { createDeviceMediaPicker } from './mediaPicker';
import { createDevicePhotoLibrary } from './photoLibrary';
import { createDeviceSharing } from './sharing';
import { createDeviceSpeciesLookup } from './speciesLookup';
import { openDeviceSqlDriver } from './sqlDriver';
import { createDeviceTileSource } from './tileSource';
import { createDeviceVideoPlayer } from './videoPlayer';
import { createDeviceWebView } from './webView';

export function createDeviceServices(): Services {
  return {
    appVersion: APP_VERSION,
    openSqlDriver: openDeviceSqlDriver,
    getDeviceLocales: getLocales,
    keyValueStorage: AsyncStorage,
    appearance: createDeviceAppearance(),
    appState: createDeviceAppState(),
    camera: createDeviceCamera(),
    clipboard: createDeviceClipboard(),
    dateTimePicker: createDeviceDateTimePicker(),
    documentPicker: createDeviceDocumentPicker(),
    fileSystem: createDeviceFileSystem(),
    haptics: createDeviceHaptics(),
    imageProcessor: createDeviceImageProcessor(),
    keepAwake: createDeviceKeepAwake(),
    linking: createDeviceLinking(),
    location: createDeviceLocation(),
    mediaPicker: createDeviceMediaPicker(),
    photoLibrary: createDevicePhotoLibrary(),
    sharing: createDeviceSharing(),
    speciesLookup: createDeviceSpeciesLookup(),
    tileSource: createDeviceTileSource(),
    videoPlayer: createDeviceVideoPlayer(),
    webView: createDeviceWebView(),
  };
}
