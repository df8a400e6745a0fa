import type { DeviceLocale } from '@/core/i18n/resolveLocale';

import type { Appearance } from './appearance';
import type { AppState } from './appState';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { ImageProcessor } from './imageProcessor';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Linking } from './linking';
import type { LocationService } from './location';
import type { MediaPicker } from './mediaPicker';
import type { PhotoLibrary } from './photoLibrary';
import type { Sharing } from './sharing';
import type { SpeciesLookup } from './speciesLookup';
import type { SqlDriver } from './sqlDriver';
import type { TileSource } from './tileSource';
import type { VideoPlayer } from './videoPlayer';
import type { WebView } from './webView';

/** Every device and network capability. Each entry point builds one and passes it to `App`. */
export interface Services {
  appVersion: string;
  openSqlDriver: () => Promise<SqlDriver>;
  getDeviceLocales: () => DeviceLocale[];
  appearance: Appearance;
  appState: AppState;
  camera: Camera;
  clipboard: Clipboard;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  location: LocationService;
  mediaPicker: MediaPicker;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  speciesLookup: SpeciesLookup;
  tileSource: TileSource;
  videoPlayer: VideoPlayer;
  webView: WebView;
}
