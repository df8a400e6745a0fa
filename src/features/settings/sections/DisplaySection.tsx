import type { ReactNode } from 'react';

import { LabeledRow } from '@/components/form/LabeledRow';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SelectField } from '@/components/form/SelectField';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useChangeSettings } from '@/components/useChangeSettings';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings } from '@/stores/settingsStore';
import { type Language, LANGUAGES, type Settings, THEMES } from '@/types/settings';

/** Not translated, so that users recognize their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <>
      <SectionLabel title={t('settings.sections.display')} />
      <ListGroup>
        <SelectField<Settings['language']>
          variant="row"
          label={t('settings.language.label')}
          options={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
        <LabeledRow label={t('settings.theme.label')}>
          <SegmentedControl
            compact
            accessibilityLabel={t('settings.theme.label')}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </LabeledRow>
      </ListGroup>
    </>
  );
}
