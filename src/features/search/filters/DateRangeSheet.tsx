import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { DateTimeOverlay } from '@/features/sighting/DateTimeOverlay';

import {
  DATE_BOUNDS,
  DATE_PRESETS,
  type DateBound,
  type DatePreset,
  findPreset,
  getPresetRange,
} from './dateRange';
import type { FilterControlProps } from './filterControl';

export function DateRangeSheet({
  visible,
  onClose,
  filter,
  onChange,
}: OverlayProps & FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormatter();
  const [editedBound, setEditedBound] = useState<DateBound | null>(null);
  const selectedPreset = findPreset(filter, today);

  function selectPreset(preset: DatePreset): void {
    onChange(getPresetRange(preset, today));
    onClose();
  }

  function editBound(bound: DateBound): void {
    setEditedBound(bound);
    onClose();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={onClose}
        title={t('search.dates.title')}
        subtitle={t('search.dates.hint')}
      >
        <ChipGroup>
          {DATE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`search.presets.${preset}`)}
              selected={preset === selectedPreset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipGroup>
        <ListGroup>
          {DATE_BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              icon={Calendar}
              title={t(`search.${bound}.title`)}
              value={filter[bound] ? formatDate(filter[bound]) : t('search.dates.any')}
              showChevron
              onPress={() => editBound(bound)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      {editedBound && (
        <DateTimeOverlay
          visible
          mode="date"
          title={t(`search.${editedBound}.title`)}
          value={filter[editedBound] ?? filter.fromDate ?? filter.toDate ?? today}
          onSelect={(date) => onChange({ [editedBound]: date })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
