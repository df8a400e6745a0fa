import { type ReactNode, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import type { ObservationSummary } from '@/types/observation';
import type { Sighting } from '@/types/sighting';

import { SightingFields } from './SightingFields';
import { convertToSightingForm, createSightingForm, type SightingFormValue } from './sightingForm';
import { usePreviousSighting } from './usePreviousSighting';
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
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const previousSighting = usePreviousSighting(observation.id, sighting);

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
    previousPosition: previousSighting,
    onPassed: (input) => saveSighting({ ...input, note: note.trim() || null }),
    onFailed: () => scrollRef.current?.scrollTo({ y: 0 }),
  });

  return (
    <>
      <BottomSheet
        visible
        title={t(sighting ? 'sighting.editTitle' : 'sighting.addTitle')}
        subtitle={<Subtitle observation={observation} showLastSeen={!sighting} />}
        footer={<Button label={t('sighting.save')} loading={isSaving} onPress={checks.runChecks} />}
        scrollRef={scrollRef}
        onScrollLayout={() => isNoteFocused && scrollRef.current?.scrollToEnd()}
        onClose={requestClose}
      >
        <SightingFields
          value={value}
          onChange={handleChange}
          onRefine={setValue}
          error={checks.error}
          initialCenter={previousSighting}
        />
        <TextField
          label={t('sighting.note')}
          placeholder={t('sighting.note')}
          hideLabel
          multiline
          value={note}
          onChangeText={setNote}
          onFocus={() => setIsNoteFocused(true)}
          onBlur={() => setIsNoteFocused(false)}
        />
      </BottomSheet>
      <WereYouHereDialog {...checks.dialogProps} />
      <DiscardDialog
        visible={isDiscardVisible}
        title={t('common.discardChanges')}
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
