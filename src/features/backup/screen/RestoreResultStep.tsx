import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconHeading } from '@/components/IconHeading';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { ChangeTable } from './ChangeTable';
import type { RestoreResult } from '../restore/applyRestore';

export function RestoreResultStep({ result }: { result: RestoreResult }): ReactNode {
  const { t } = useTranslation();
  const { missingMediaCount, corruptFileCount } = result;

  return (
    <>
      <ScrollBody contentContainerStyle={styles.content}>
        <IconHeading
          icon={Check}
          title={t('backup.restored.title')}
          message={t('backup.restored.message')}
        />
        {missingMediaCount > 0 && (
          <Banner message={t('backup.preview.missingMedia', { count: missingMediaCount })} />
        )}
        {corruptFileCount > 0 && (
          <Banner message={t('backup.restored.corruptFiles', { count: corruptFileCount })} />
        )}
        <ChangeTable summary={result} />
      </ScrollBody>
      <BottomBar>
        <Button label={t('backup.restored.openGallery')} onPress={() => router.dismissTo('/')} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
