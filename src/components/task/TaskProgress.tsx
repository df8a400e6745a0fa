import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import type { Task } from './useTask';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DryasMark } from '../DryasMark';
import { ScrollBody } from '../layout/ScrollBody';
import { ProgressBar } from '../ProgressBar';
import { useAnnouncement } from '../useAnnouncement';

interface TaskProgressProps {
  task: Pick<Task<unknown>, 'progress' | 'cancelTask'>;
  title: string;
  message?: string;
}

/**
 * Replaces a screen's body and bottom bar while `task` is running. Cancel is not in a bottom bar,
 * where it would receive the second tap of a double tap on the start button.
 */
export function TaskProgress({ task, title, message }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <DryasMark size={96} />
      <AppText variant="headline" align="center" accessibilityRole="header">
        {title}
      </AppText>
      <View style={styles.progressBar}>
        <ProgressBar progress={task.progress} accessibilityLabel={title} />
      </View>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
      <Button
        label={t('common.cancel')}
        variant="outline"
        onPress={task.cancelTask}
        style={styles.cancelButton}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  cancelButton: { minWidth: 160, marginTop: spacing.sm },
  progressBar: { width: '100%', maxWidth: 320 },
});
