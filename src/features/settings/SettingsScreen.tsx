import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { FormColumn } from '@/components/layout/FormColumn';
import { LargeTitle } from '@/components/layout/LargeTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { AppSection } from './sections/AppSection';
import { DisplaySection } from './sections/DisplaySection';
import { FieldSection } from './sections/FieldSection';
import { NotebookSection } from './sections/NotebookSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <FormColumn>
        <LargeTitle title={t('shell.tabs.settings')} />
      </FormColumn>
      <ScrollBody ref={scrollRef}>
        <DisplaySection />
        <FieldSection />
        <NotebookSection />
        <AppSection />
      </ScrollBody>
    </Screen>
  );
}
