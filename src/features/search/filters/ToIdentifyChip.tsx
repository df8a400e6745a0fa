import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { FilterControlProps } from './filterControl';

export function ToIdentifyChip({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const isSet = filter.isUnidentified === true;

  function toggleFilter(): void {
    onChange({ isUnidentified: !isSet });
  }

  return (
    <Chip
      label={t('common.toIdentify')}
      selected={isSet}
      onPress={toggleFilter}
      onRemove={isSet ? toggleFilter : undefined}
    />
  );
}
