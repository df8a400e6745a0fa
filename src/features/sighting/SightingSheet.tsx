import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listSightings } from '@/db/sightings/sightingQueries';
import type { ObservationSummary } from '@/types/observation';
import type { Sighting } from '@/types/sighting';

import { SightingFields } from './SightingFields';
import { convertToSightingForm, createSightingForm, type SightingFormValue } from './sightingForm';
import { useSaveSighting } from './useSaveSighting';
import { useSightingChecks } from './useSightingChecks';
import { WereYouHereDialog } from './WereYouHereDialog';

interface SightingSheetProps extends OverlayProps {
  observation: ObservationSummary;
  /** The sighting to edit; without it the sheet adds one. */
  sighting?: Sighting;
}

export function SightingSheet(props: SightingSheetProps): ReactNode {
  // Unmounting resets the form for the next opening.
  return props.visible ? <SightingEditor {...props} /> : null;
}

function SightingEditor({ observation, sighting, onClose }: SightingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => ({
    fields: sighting ? convertToSightingForm(sighting) : createSightingForm(null),
    note: sighting?.note ?? '',
  }));
  const { control } = useForm({ defaultValues });
  const { value, onChange: setValue } = useController({ control, name: 'fields' }).field;
  const { value: note, onChange: setNote } = useController({ control, name: 'note' }).field;
  // The form's own `isDirty` would count an automatic fix as an edit.
  const [hasEditedFields, setHasEditedFields] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  function handleChange(editedValue: SightingFormValue): void {
    setHasEditedFields(true);
    setValue(editedValue);
  }

  function requestClose(): void {
    if (hasEditedFields || note !== defaultValues.note) setIsDiscardVisible(true);
    else onClose();
  }

  const { saveSighting, isSaving } = useSaveSighting({
    observationId: observation.id,
    sightingId: sighting?.id,
    onSaved: onClose,
  });
  const checks = useSightingChecks({
    value,
    onChange: handleChange,
    previousPosition: usePreviousSighting(observation.id, sighting),
    onPassed: (input) => saveSighting({ ...input, note: note.trim() || null }),
  });

  return (
    <>
      <BottomSheet
        visible
        title={t(sighting ? 'sighting.editTitle' : 'sighting.addTitle')}
        subtitle={<Subtitle observation={observation} showLastSeen={!sighting} />}
        footer={<Button label={t('sighting.save')} loading={isSaving} onPress={checks.runChecks} />}
        onClose={requestClose}
      >
        <SightingFields
          value={value}
          onChange={handleChange}
          onRefine={setValue}
          error={checks.error}
        />
        <TextField
          label={t('sighting.note')}
          placeholder={t('sighting.note')}
          hideLabel
          multiline
          value={note}
          onChangeText={setNote}
        />
      </BottomSheet>
      <WereYouHereDialog {...checks.dialogProps} />
      <DiscardDialog
        visible={isDiscardVisible}
        title={t('sighting.discardTitle')}
        onDiscard={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}

function Subtitle({
  observation,
  showLastSeen,
}: {
  observation: ObservationSummary;
  showLastSeen: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const getObservationName = useObservationName();
  const name = getObservationName(observation);
  const date = useDateFormatter().formatDayInline(observation.lastObservedAt);
  return (
    <>
      <AppText scientific={name.isItalic}>{name.text}</AppText>
      {showLastSeen && ` · ${t('sighting.lastSeen', { date })}`}
    </>
  );
}

/** The sighting before `sighting`, or the latest one when adding. */
function usePreviousSighting(
  observationId: string,
  sighting: Sighting | undefined,
): Sighting | null {
  const cursor = sighting ? { time: sighting.observedAt, id: sighting.id } : null;
  const { data: page } = useDatabaseQuery(
    ['previousSightings', observationId, cursor],
    (database) => listSightings(database, observationId, cursor),
  );
  return page?.items[0] ?? null;
}
