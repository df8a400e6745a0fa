import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { build } from 'esbuild';

import { listDraftRows } from '@/db/drafts/draftRows';
import { parseDraftRow } from '@/features/observation/draft/draftStorage';
import { cleanUpMediaFiles } from '@/features/observation/media/cleanUpMediaFiles';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import { createRandom, type Random } from '@dev/generator/random';
import { createFakeKeyValueStorage } from '@test/fakes/keyValueStorage';

import { type DiskStorage, openDiskStorage } from './diskStorage';
import { listMissingUris, listReferencedUris, readNotebookState } from './notebookState';

const KILL_COUNT = 100;
const SEED = 1;
const MAX_TRIGGER_LINE_COUNT = 4;
const MAX_KILL_DELAY_MS = 20;
const SETUP_TIMEOUT_MS = 600_000;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const directory = mkdtempSync(path.join(tmpdir(), 'dryas-kill-'));
const bundlePath = path.join(directory, 'writer.cjs');
const outputLines: string[] = [];
let storage: DiskStorage;

/** The delay starts at a random output line, so that a slow process start does not consume it. */
async function runWriterUntilKilled(random: Random) {
  const triggerLineCount = 1 + random.nextInteger(MAX_TRIGGER_LINE_COUNT);
  const delayMs = random.nextInteger(MAX_KILL_DELAY_MS);
  const writer = spawn(process.execPath, [bundlePath, directory], {
    env: { ...process.env, NODE_PATH: path.resolve(__dirname, '../../node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  const lines: string[] = [];
  createInterface(writer.stdout).on('line', (line) => {
    lines.push(line);
    if (lines.length === triggerLineCount) setTimeout(() => writer.kill('SIGKILL'), delayMs);
  });

  const [exitCode, signal] = await once(writer, 'close');
  if (signal !== 'SIGKILL') throw new Error(`The writer exited with ${signal ?? exitCode}.`);
  return lines;
}

function listAcknowledgedTags(event: 'drafted' | 'saved') {
  const tags = outputLines
    .filter((line) => line.startsWith(event))
    .map((line) => line.split(' ')[1]);
  if (tags.length === 0) throw new Error(`No writer printed the event "${event}".`);
  return tags;
}

// Each writer opens the files that the previous one left, and so also performs the crash recovery.
beforeAll(async () => {
  await build({
    entryPoints: [path.join(__dirname, 'writerProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  const random = createRandom(SEED);
  for (let index = 0; index < KILL_COUNT; index++) {
    outputLines.push(...(await runWriterUntilKilled(random)));
  }
  storage = await openDiskStorage(directory);
}, SETUP_TIMEOUT_MS);

afterEach(() => jest.useRealTimers());

afterAll(() => {
  storage?.closeDatabase();
  rmSync(directory, { recursive: true });
});

describe(`after the writing process was killed ${KILL_COUNT} times`, () => {
  test('every acknowledged save is present', async () => {
    const { observations } = await readNotebookState(storage);

    const savedTags = observations.map(({ notesMd }) => notesMd);
    expect(savedTags).toEqual(expect.arrayContaining(listAcknowledgedTags('saved')));
  });

  test('every observation has its sighting, its photo and its thumbnail', async () => {
    const { observations } = await readNotebookState(storage);

    expect(observations).toMatchObject(
      observations.map(({ notesMd: tag }) => ({
        sightings: [{ lat: 46.951, lon: 7.439 }],
        fileContents: [tag, 'thumbnail'],
      })),
    );
  });

  test('every acknowledged photo is in exactly one observation or draft', async () => {
    const { observations } = await readNotebookState(storage);
    const drafts = (await listDraftRows(storage.database)).map((row) => parseDraftRow(row)!);
    const draftedTags = listAcknowledgedTags('drafted');

    const storedTags = [...observations, ...drafts].map(({ notesMd }) => notesMd);
    expect(storedTags.filter((tag) => draftedTags.includes(tag)).sort()).toEqual(
      draftedTags.sort(),
    );
  });

  test('no row or draft refers to a missing file', async () => {
    expect(await listMissingUris(storage)).toEqual([]);
  });

  test('the database passes its integrity check', async () => {
    expect(await storage.database.execute('PRAGMA integrity_check')).toEqual([['ok']]);
  });

  test('the clean-up leaves exactly the files of observations and drafts', async () => {
    const { fileSystem } = storage;
    const keyValueStorage = createFakeKeyValueStorage();
    jest.useFakeTimers();

    await cleanUpMediaFiles(storage, keyValueStorage);
    jest.advanceTimersByTime(WEEK_MS);
    await cleanUpMediaFiles(storage, keyValueStorage);

    const fileNames = await fileSystem.listFileNames(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
    const remainingUris = fileNames.map((fileName) => MEDIA_DIRECTORY + fileName).sort();
    expect(remainingUris).toEqual(await listReferencedUris(storage));
  });
});
