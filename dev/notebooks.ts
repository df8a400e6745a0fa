import type { Database } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import type { FileSystem } from '@/services/fileSystem';
import type { SqlDriver } from '@/services/sqlDriver';

import { generateNotebook, NOTEBOOK_SIZES } from './generator/generateNotebook';
import type { PreviewOptions } from './previewOptions';
import { copySampleImage } from './sample/copySampleImage';
import { SAMPLE_IMAGES, type SampleImageName } from './sample/sampleImages';
import { seedSampleNotebook } from './sample/seedSampleNotebook';
import { startFileServer } from './services/fileSystem';
import { openMemorySqlDriver, persistWrites } from './services/sqlDriver';

type NotebookName = PreviewOptions['notebook'];

/** Opens the notebook that this browser has stored, or creates it. */
export async function openNotebook(name: NotebookName, fileSystem: FileSystem): Promise<SqlDriver> {
  if (name === 'corrupt') return openMemorySqlDriver(new Uint8Array(4096).fill(1));

  await startFileServer();
  const databaseUri = `${fileSystem.documentDirectory}notebook.db`;
  const isStored = (await fileSystem.getFileInfo(databaseUri)) !== null;
  const driver = await openMemorySqlDriver(
    isStored ? await fileSystem.readBytes(databaseUri) : null,
  );
  if (!isStored) await seedNotebook(name, await openDatabase(driver), fileSystem);

  // Storing a generated notebook after each write would distort the timings that it exists for.
  if (isGenerated(name)) return driver;

  await fileSystem.writeBytes(databaseUri, driver.exportBytes());
  return persistWrites(driver, (bytes) => fileSystem.writeBytes(databaseUri, bytes));
}

async function seedNotebook(
  name: NotebookName,
  database: Database,
  fileSystem: FileSystem,
): Promise<void> {
  await seedStarterTree(database);
  if (name === 'sample') await seedSampleNotebook({ database, fileSystem, now: new Date() });
  if (isGenerated(name)) {
    const imageNames = Object.keys(SAMPLE_IMAGES) as SampleImageName[];
    const photoFiles = await Promise.all(
      imageNames.map((imageName) => copySampleImage(fileSystem, imageName)),
    );
    await generateNotebook(database, { ...NOTEBOOK_SIZES[name], seed: 1, photoFiles });
  }
}

function isGenerated(name: NotebookName): name is keyof typeof NOTEBOOK_SIZES {
  return name in NOTEBOOK_SIZES;
}
