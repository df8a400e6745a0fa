import { type ReactNode, useState } from 'react';

import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { DATE_BOUNDS, type DateBound, findPreset } from './dateRange';
import { DateRangeSheet } from './DateRangeSheet';
import type { FilterControlProps } from './filterControl';
import { PickerChip } from './PickerChip';

/** One chip for a range that equals a preset; otherwise one for each bound. */
export function DateChips({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preset = findPreset(filter, today);

  function renderBoundChip(bound: DateBound): ReactNode {
    const date = filter[bound];
    return (
      <PickerChip
        key={bound}
        label={
          date ? t(`search.${bound}.value`, { date: formatDate(date) }) : t(`search.${bound}.label`)
        }
        isSet={date !== undefined}
        onOpen={() => setIsSheetVisible(true)}
        onRemove={() => onChange({ [bound]: undefined })}
      />
    );
  }

  return (
    <>
      {preset ? (
        <PickerChip
          label={t(`search.presets.${preset}`)}
          isSet
          onOpen={() => setIsSheetVisible(true)}
          onRemove={() => onChange({ fromDate: undefined, toDate: undefined })}
        />
      ) : (
        DATE_BOUNDS.map(renderBoundChip)
      )}
      <DateRangeSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        filter={filter}
        onChange={onChange}
      />
    </>
  );
}
