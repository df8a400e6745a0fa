import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormColumn } from '@/components/layout/FormColumn';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { spacing } from '@/core/theme/tokens';

import { RestorePreviewHeader } from './RestorePreviewHeader';
import { ArchiveError } from '../errors';
import type { RestoreRequest } from '../restore/applyRestore';
import type { SkippedChange } from '../restore/plan/changes';
import type { RestorePreview } from '../restore/previewRestore';

interface RestorePreviewStepProps {
  preview: RestorePreview;
  /** Why the previous attempt failed. */
  error: Error | null;
  onRestore: (request: RestoreRequest) => void;
  onClose: () => void;
}

export function RestorePreviewStep({
  preview,
  error,
  onRestore,
  onClose,
}: RestorePreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { skippedChanges, hasChanges } = preview.summary;
  const skipsCorruptMedia = error instanceof ArchiveError && error.code === 'corruptMedia';

  return (
    <>
      <FormColumn style={styles.column}>
        <FlashList
          data={skippedChanges}
          ListHeaderComponent={<RestorePreviewHeader preview={preview} error={error} />}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} count={skippedChanges.length}>
              <SkippedChangeRow {...item} />
            </ListGroupItem>
          )}
          contentContainerStyle={styles.content}
        />
      </FormColumn>
      <BottomBar>
        {hasChanges ? (
          <>
            <Button
              label={t(
                skipsCorruptMedia ? 'backup.preview.restoreIntact' : 'backup.preview.restore',
              )}
              onPress={() => onRestore({ archive: preview.archive, skipsCorruptMedia })}
            />
            <Button label={t('common.cancel')} variant="text" onPress={onClose} />
          </>
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )}
      </BottomBar>
    </>
  );
}

function SkippedChangeRow({ reason, subject }: SkippedChange): ReactNode {
  const { t } = useTranslation();
  const getObservationName = useObservationName();
  const { text, isItalic } = getObservationName(subject);

  return (
    <ListRow
      title={<AppText scientific={isItalic}>{text}</AppText>}
      subtitle={t(`backup.skipReasons.${reason}`)}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: 0 },
});
