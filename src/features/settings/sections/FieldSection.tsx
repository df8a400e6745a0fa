import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { LabeledRow } from '@/components/form/LabeledRow';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useChangeSettings } from '@/components/useChangeSettings';
import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings } from '@/stores/settingsStore';
import { type BaseMap, COORDINATE_FORMATS } from '@/types/settings';

import { useSaveToLibrarySetting } from './useSaveToLibrarySetting';

export function FieldSection(): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const { setSaveToLibrary, isBlocked } = useSaveToLibrarySetting();

  return (
    <>
      <SectionLabel title={t('settings.sections.field')} />
      <ListGroup>
        <LabeledRow label={t('settings.coordinates')}>
          <SegmentedControl
            compact
            accessibilityLabel={t('settings.coordinates')}
            options={COORDINATE_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
            value={settings.coordFormat}
            onChange={(coordFormat) => changeSettings({ coordFormat })}
          />
        </LabeledRow>
        <LabeledRow label={t('map.baseMap.label')}>
          <SegmentedControl<BaseMap>
            compact
            accessibilityLabel={t('map.baseMap.label')}
            options={[
              { value: 'swiss', label: t('settings.swissMap') },
              { value: 'osm', label: t('map.baseMap.osm') },
            ]}
            value={settings.baseMap}
            onChange={(baseMap) => changeSettings({ baseMap })}
          />
        </LabeledRow>
        <SwitchRow
          label={t('settings.saveToLibrary.label')}
          value={settings.saveToLibrary}
          onChange={setSaveToLibrary}
        />
      </ListGroup>
      {isBlocked && (
        <Banner
          title={t('settings.saveToLibrary.deniedTitle')}
          message={t('settings.saveToLibrary.deniedMessage')}
          actions={[openSettingsAction]}
        />
      )}
    </>
  );
}
