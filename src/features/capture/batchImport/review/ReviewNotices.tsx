import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { type BatchState, countPendingItems } from '../batch';

interface ReviewNoticesProps {
  state: BatchState;
  onResume: () => void;
}

export function ReviewNotices({ state, onResume }: ReviewNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { groups, unreadableFileNames } = state;
  const pendingCount = countPendingItems(state);

  return (
    <View style={styles.notices}>
      {pendingCount > 0 && (
        <Banner
          message={t('batchImport.interrupted', { count: pendingCount })}
          actions={[{ label: t('batchImport.resume'), onPress: onResume }]}
        />
      )}
      {unreadableFileNames.length > 0 && (
        <Banner
          message={t('editor.import.unreadable', {
            count: unreadableFileNames.length,
            names: unreadableFileNames.join(', '),
          })}
        />
      )}
      <SupportingText>{groups.length > 0 && t('batchImport.explanation')}</SupportingText>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingBottom: spacing.md },
});
