// The child process of processKill.test.ts. It saves observations into the directory in its first
// argument until it is killed, and prints "opening", "drafted <tag>" and "saved <tag>".
import { writeSync } from 'node:fs';

import { createId } from '@/core/createId';
import { createDraft } from '@/features/observation/draft/draft';
import { createDraftSession } from '@/features/observation/draft/draftSession';
import type { DraftStorage } from '@/features/observation/draft/draftStorage';
import { storeShot } from '@/features/observation/media/storeMedia';
import { createSightingForm } from '@/features/sighting/sightingForm';
import type { FileSystem } from '@/services/fileSystem';
import type { DecodedImage, ImageProcessor } from '@/services/imageProcessor';

import { openDiskStorage } from './diskStorage';

const STDOUT_DESCRIPTOR = 1;

/** Synchronous, so that no line is still buffered when the process is killed. */
function printLine(line: string) {
  writeSync(STDOUT_DESCRIPTOR, `${line}\n`);
}

async function writeCacheFile(fileSystem: FileSystem, content: string) {
  const uri = `${fileSystem.cacheDirectory}${createId()}.jpg`;
  await fileSystem.writeBytes(uri, Buffer.from(content));
  return uri;
}

/** The fake in test/fakes needs Jest, which this process does not load. */
function createImageProcessor(fileSystem: FileSystem): ImageProcessor {
  const image: DecodedImage = {
    width: 4000,
    height: 3000,
    saveJpeg: () => writeCacheFile(fileSystem, 'thumbnail'),
    release: () => undefined,
  };
  return { decodePhoto: async () => image, decodeFirstFrame: async () => image };
}

/** `tag` becomes the observation's notes and the content of its photo. */
async function saveObservation(storage: DraftStorage, tag: string) {
  const { fileSystem } = storage;
  const services = { fileSystem, imageProcessor: createImageProcessor(fileSystem) };
  const fix = { lat: 46.951, lon: 7.439, accuracyM: 6, timestamp: Date.now() };
  const draft = createDraft({ notesMd: tag, sighting: createSightingForm(fix) });
  const session = createDraftSession(storage, draft);

  const uri = await writeCacheFile(fileSystem, tag);
  await session.addMedia(() => storeShot(services, { uri, kind: 'photo', mimeType: null }, fix));
  printLine(`drafted ${tag}`);

  await session.saveDraft();
  printLine(`saved ${tag}`);
}

async function saveUntilKilled(directory: string) {
  printLine('opening');
  const storage = await openDiskStorage(directory);
  for (;;) await saveObservation(storage, createId());
}

void saveUntilKilled(process.argv[2]!);
