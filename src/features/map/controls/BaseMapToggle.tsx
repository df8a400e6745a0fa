import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useChangeSettings } from '@/components/useChangeSettings';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings } from '@/stores/settingsStore';
import { BASE_MAPS } from '@/types/settings';

/** Edits the base map setting, which every map shares. */
export function BaseMapToggle(): ReactNode {
  const { t } = useTranslation();
  const { baseMap } = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <SegmentedControl
      compact
      accessibilityLabel={t('map.baseMap.label')}
      options={BASE_MAPS.map((value) => ({ value, label: t(`map.baseMap.${value}`) }))}
      value={baseMap}
      onChange={(value) => changeSettings({ baseMap: value })}
    />
  );
}
