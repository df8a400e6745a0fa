import type { PluralMessage } from './defineMessages';
import { about } from './locales/about';
import { album } from './locales/album';
import { backup } from './locales/backup';
import { batchImport } from './locales/batchImport';
import { capture } from './locales/capture';
import { common } from './locales/common';
import { components } from './locales/components';
import { datetime } from './locales/datetime';
import { detail } from './locales/detail';
import { distribution } from './locales/distribution';
import { editor } from './locales/editor';
import { exportRecords } from './locales/exportRecords';
import { gallery } from './locales/gallery';
import { importRecords } from './locales/importRecords';
import { lookup } from './locales/lookup';
import { map } from './locales/map';
import { position } from './locales/position';
import { privacy } from './locales/privacy';
import { quickRecord } from './locales/quickRecord';
import { repair } from './locales/repair';
import { search } from './locales/search';
import { settings } from './locales/settings';
import { shell } from './locales/shell';
import { sighting } from './locales/sighting';
import { storage } from './locales/storage';
import { taxonomy } from './locales/taxonomy';

export const namespaces = {
  about,
  album,
  backup,
  batchImport,
  capture,
  common,
  components,
  datetime,
  detail,
  distribution,
  editor,
  exportRecords,
  gallery,
  importRecords,
  lookup,
  map,
  position,
  privacy,
  quickRecord,
  repair,
  search,
  settings,
  shell,
  sighting,
  storage,
  taxonomy,
};

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPaths<{
  [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'];
}>;
