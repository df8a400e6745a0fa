import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { runStepsSync } from '@/core/progress';
import type { NotebookRecords } from '@/db/backup/notebookRecords';
import { planRestore } from '@/features/backup/restore/plan/planRestore';

import {
  buildMediaRecord,
  buildObservationRecord,
  buildRecords,
  buildSightingRecord,
  buildTaxonRecord,
  EARLIER_EDIT,
  LATER_EDIT,
} from '../../recordFactories';

function createPlan(local: Partial<NotebookRecords>, backup: Partial<NotebookRecords>) {
  const { mode, records, skippedChanges } = runStepsSync(
    planRestore(buildRecords(local), buildRecords(backup), 0),
  );
  const skips = skippedChanges.map(({ reason, subject }) => `${subject.commonNames[0]}: ${reason}`);
  return { mode, ...records, skips };
}

describe('mode', () => {
  const starterTaxon = buildTaxonRecord('Animalia', { isStarter: true });

  test('replaces the tree of an untouched notebook', () => {
    const plan = createPlan({ taxa: [starterTaxon] }, { taxa: [buildTaxonRecord('Galls')] });

    expect(plan).toMatchObject({ mode: 'replace', taxa: [{ id: 'Galls' }] });
  });

  test.each<[string, Partial<NotebookRecords>]>([
    ['an observation', { observations: [buildObservationRecord('fox')] }],
    ['an added taxon', { taxa: [buildTaxonRecord('Galls')] }],
    ['an edited taxon', { taxa: [{ ...starterTaxon, updatedAt: LATER_EDIT }] }],
  ])('merges into a notebook with %s', (_description, local) => {
    expect(createPlan(local, {}).mode).toBe('merge');
  });
});

describe('observations', () => {
  test.each([
    ['backup', EARLIER_EDIT, LATER_EDIT],
    ['local', LATER_EDIT, EARLIER_EDIT],
    ['local', LATER_EDIT, LATER_EDIT],
  ])(
    'takes the %s version for a local edit at %s and a backup edit at %s',
    (expectedNotes, localTime, backupTime) => {
      const { observations } = createPlan(
        {
          observations: [buildObservationRecord('fox', { notesMd: 'local', updatedAt: localTime })],
        },
        {
          observations: [
            buildObservationRecord('fox', { notesMd: 'backup', updatedAt: backupTime }),
          ],
        },
      );

      expect(observations).toMatchObject([{ notesMd: expectedNotes }]);
    },
  );

  test('follows its taxon into the same-name sibling', () => {
    const { observations } = createPlan(
      { taxa: [buildTaxonRecord('Puma')] },
      {
        taxa: [buildTaxonRecord('puma')],
        observations: [buildObservationRecord('cat', { taxonId: 'puma' })],
      },
    );

    expect(observations).toMatchObject([{ taxonId: 'Puma' }]);
  });
});

describe('moved sightings', () => {
  test('keeps the last sighting of an observation', () => {
    const { sightings, skips } = createPlan(
      { sightings: [buildSightingRecord('1', 'fox'), buildSightingRecord('2', 'fox')] },
      {
        sightings: ['1', '2'].map((id) =>
          buildSightingRecord(id, 'vixen', { updatedAt: LATER_EDIT }),
        ),
      },
    );

    expect(sightings.map(({ observationId }) => observationId)).toEqual(['vixen', 'fox']);
    expect(skips).toEqual(['fox: lastSighting']);
  });

  test('applies the other edits of a sighting whose move is skipped', () => {
    const { sightings } = createPlan(
      { sightings: [buildSightingRecord('1', 'fox')] },
      { sightings: [buildSightingRecord('1', 'vixen', { lat: 47, updatedAt: LATER_EDIT })] },
    );

    expect(sightings).toMatchObject([{ observationId: 'fox', lat: 47 }]);
  });

  test('moves the only sighting when the backup adds another', () => {
    const { sightings } = createPlan(
      { sightings: [buildSightingRecord('1', 'fox')] },
      {
        sightings: [
          buildSightingRecord('1', 'vixen', { updatedAt: LATER_EDIT }),
          buildSightingRecord('2', 'fox'),
        ],
      },
    );

    expect(sightings.map(({ observationId }) => observationId)).toEqual(['vixen', 'fox']);
  });

  test('does not restore an observation whose sightings have all moved away', () => {
    const { observations, skips } = createPlan(
      { sightings: [buildSightingRecord('1', 'vixen', { updatedAt: LATER_EDIT })] },
      { sightings: [buildSightingRecord('1', 'fox')] },
    );

    expect(observations).toMatchObject([{ id: 'vixen' }]);
    expect(skips).toEqual(['vixen: noSighting']);
  });
});

describe('one source row imported on both devices', () => {
  const importKey = 'inaturalist:1';
  const laterImport = { importKey, createdAt: LATER_EDIT, updatedAt: LATER_EDIT };
  const correction = { importKey, note: 'Corrected', updatedAt: EARLIER_EDIT };

  test.each([
    ['backup', laterImport, correction],
    ['notebook', correction, laterImport],
  ])(
    'keeps one sighting, with the correction from the %s',
    (_origin, localFields, backupFields) => {
      const { sightings } = createPlan(
        { sightings: [buildSightingRecord('local', 'fox', localFields)] },
        { sightings: [buildSightingRecord('backup', 'vixen', backupFields)] },
      );

      expect(sightings).toMatchObject([{ id: 'local', observationId: 'fox', note: 'Corrected' }]);
    },
  );

  test("appends the backup observation's names and notes to the local one", () => {
    const { observations } = createPlan(
      {
        observations: [buildObservationRecord('fox', { notesMd: 'Shy' })],
        sightings: [buildSightingRecord('local', 'fox', { importKey })],
      },
      {
        observations: [buildObservationRecord('vixen', { notesMd: 'Limps' })],
        sightings: [buildSightingRecord('backup', 'vixen', { importKey })],
      },
    );

    expect(observations).toMatchObject([
      { commonNames: ['fox', 'vixen'], notesMd: 'Shy\n\nLimps' },
    ]);
  });

  test("appends the backup observation's media to the local one", () => {
    const { media } = createPlan(
      {
        sightings: [buildSightingRecord('local', 'fox', { importKey })],
        media: [buildMediaRecord('b', 'fox')],
      },
      {
        sightings: [buildSightingRecord('backup', 'vixen', { importKey })],
        media: [buildMediaRecord('a', 'vixen')],
      },
    );

    expect(media).toMatchObject([{ id: 'b' }, { id: 'a', observationId: 'fox', sortIndex: 1 }]);
  });
});

describe('media', () => {
  const fullMedia = Array.from({ length: MAX_MEDIA_COUNT }, (_, sortIndex) =>
    buildMediaRecord(`${sortIndex}`, 'fox', { sortIndex }),
  );

  test('skips an item past the limit of an observation', () => {
    const { media, skips } = createPlan(
      { media: fullMedia },
      { media: [buildMediaRecord('extra', 'fox')] },
    );

    expect(media).toEqual(fullMedia);
    expect(skips).toEqual(['fox: mediaLimit']);
  });

  test('adds an item to a full observation when the backup moves another away', () => {
    const { media } = createPlan(
      { media: fullMedia },
      {
        media: [
          buildMediaRecord('extra', 'fox'),
          buildMediaRecord('0', 'vixen', { updatedAt: LATER_EDIT }),
        ],
      },
    );

    expect(media).toHaveLength(MAX_MEDIA_COUNT + 1);
  });

  test('keeps the cover when a deleted cover is restored', () => {
    const { media } = createPlan(
      { media: [buildMediaRecord('cover', 'fox')] },
      { media: [buildMediaRecord('deleted', 'fox')] },
    );

    expect(media).toMatchObject([
      { id: 'cover', sortIndex: 0 },
      { id: 'deleted', sortIndex: 1 },
    ]);
  });

  test('leaves an item with the observation that it has moved to', () => {
    const { media } = createPlan(
      { media: [buildMediaRecord('a', 'vixen', { updatedAt: LATER_EDIT })] },
      { media: [buildMediaRecord('a', 'fox')] },
    );

    expect(media).toMatchObject([{ observationId: 'vixen' }]);
  });
});
