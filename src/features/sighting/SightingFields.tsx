import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountStepper } from '@/components/form/CountStepper';
import { FieldError } from '@/components/form/FieldError';
import { LabeledRow } from '@/components/form/LabeledRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { convertToUtcDate } from '@/core/datetime/observedAt';
import { changeObservedAt } from '@/core/datetime/sightingTime';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { PositionBlock } from '@/features/position/PositionBlock';
import type { Position } from '@/types/position';

import { DateTimeOverlay } from './DateTimeOverlay';
import type { SightingError, SightingFormValue } from './sightingForm';

interface SightingFieldsProps {
  value: SightingFormValue;
  onChange: (value: SightingFormValue) => void;
  /** Receives automatic fixes in place of `onChange`, so that they do not count as edits. */
  onRefine?: (value: SightingFormValue) => void;
  error?: SightingError | null;
  /** Selects the labels for an import without a date or position. */
  isVideo?: boolean;
  /** Where the map of manual entry starts while there is no position. */
  initialCenter?: Position | null;
  onKeepAsDraft?: () => void;
}

export function SightingFields({
  value,
  onChange,
  onRefine,
  error,
  isVideo = false,
  initialCenter,
  onKeepAsDraft,
}: SightingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dateTimeText = useDateFormatter().formatDateTime(value.observedAt);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateNote = value.isPhotoDateMissing
    ? t(isVideo ? 'sighting.noVideoDate' : 'sighting.noPhotoDate')
    : undefined;
  const positionNote =
    value.isPhotoPositionMissing && value.position?.source !== 'manual'
      ? t(isVideo ? 'position.noVideoPosition' : 'position.noPhotoPosition')
      : undefined;

  function handleSelectTime(observedAt: string): void {
    // The picker shows a date alone as midnight, and confirming that must not add a time.
    if (convertToUtcDate(observedAt).getTime() === convertToUtcDate(value.observedAt).getTime())
      return;
    onChange({ ...value, ...changeObservedAt(value, observedAt), isPhotoDateMissing: false });
  }

  return (
    <View style={styles.fields}>
      {error === 'positionRequired' && (
        <FieldError message={t('sighting.errors.positionRequired')} />
      )}
      <PositionBlock
        value={value}
        onChange={onChange}
        onRefine={onRefine ?? onChange}
        note={positionNote}
        initialCenter={initialCenter}
        onKeepAsDraft={onKeepAsDraft}
      />
      <ListGroup>
        <ListRow
          icon={Calendar}
          title={dateTimeText}
          subtitle={dateNote && <AppText color="warning">{dateNote}</AppText>}
          accessibilityLabel={[t('sighting.dateTime'), dateTimeText, dateNote]
            .filter(Boolean)
            .join(', ')}
          showChevron
          onPress={() => setIsPickerVisible(true)}
        >
          {error === 'futureTime' && <FieldError message={t('sighting.errors.futureTime')} />}
        </ListRow>
        <LabeledRow icon={Hash} label={t('sighting.count')}>
          <CountStepper
            label={t('sighting.count')}
            value={value.individualCount}
            onChange={(individualCount) => onChange({ ...value, individualCount })}
          />
        </LabeledRow>
      </ListGroup>
      <DateTimeOverlay
        visible={isPickerVisible}
        title={t('sighting.dateTime')}
        mode="datetime"
        value={value.observedAt}
        onSelect={handleSelectTime}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
