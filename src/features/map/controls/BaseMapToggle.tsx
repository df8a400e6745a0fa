import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings, useUpdateSettings } from '@/stores/settingsStore';
import { BASE_MAPS } from '@/types/settings';

/** Edits the base map setting, which every map shares. */
export function BaseMapToggle(): ReactNode {
  const { t } = useTranslation();
  const { baseMap } = useSettings();
  const updateSettings = useUpdateSettings();
  const { showSaveError } = useSaveFeedback();

  return (
    <SegmentedControl
      compact
      accessibilityLabel={t('map.baseMap.label')}
      options={BASE_MAPS.map((value) => ({ value, label: t(`map.baseMap.${value}`) }))}
      value={baseMap}
      onChange={(value) => updateSettings({ baseMap: value }).catch(showSaveError)}
    />
  );
}
