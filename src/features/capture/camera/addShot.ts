import type { SourceFile } from '@/core/media/sourceFile';
import { type DraftSession, isBlankDraft } from '@/features/observation/draft/draftSession';
import { type MediaServices, storeShot } from '@/features/observation/media/storeMedia';
import { createSightingForm } from '@/features/sighting/sightingForm';
import { resolveMediaUri } from '@/services/mediaFiles';
import type { Services } from '@/services/services';
import type { LocationFix } from '@/types/position';

type ShotServices = MediaServices & Pick<Services, 'photoLibrary'>;

interface Shot {
  /** The running capture. */
  file: Promise<SourceFile>;
  /** The device's position at the shutter press. */
  fix: LocationFix | null;
  saveToLibrary: boolean;
}

/** Call at the shutter press: the first shot sets the time and position of a new observation. */
export async function addShot(
  services: ShotServices,
  session: DraftSession,
  shot: Shot,
): Promise<{ savedToLibrary: boolean }> {
  if (isBlankDraft(session.store.getState())) session.refineSighting(createSightingForm(shot.fix));
  // The capture can fail while an earlier shot is still being stored; the task below reports it.
  shot.file.catch(() => undefined);

  let savedToLibrary = false;
  await session.addMedia(async () => {
    const source = await shot.file;
    const item = await storeShot(services, source, source.kind === 'photo' ? shot.fix : null);
    savedToLibrary = shot.saveToLibrary && (await copyFileToLibrary(services, item.fileUri));
    return { ...item, savedToLibrary };
  });
  return { savedToLibrary };
}

async function copyFileToLibrary(
  { fileSystem, photoLibrary }: ShotServices,
  relativeUri: string,
): Promise<boolean> {
  try {
    if ((await photoLibrary.permission.getStatus()) !== 'granted') return false;
    await photoLibrary.saveFile(resolveMediaUri(fileSystem, relativeUri));
    return true;
  } catch {
    return false;
  }
}
