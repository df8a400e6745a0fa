import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconHeading } from '@/components/IconHeading';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { ChangeTable } from './ChangeTable';
import { FailureBanner } from './FailureBanner';
import type { RestorePreview } from '../restore/previewRestore';
import { useBackupFormatter } from '../useBackupFormatter';

interface RestorePreviewHeaderProps {
  preview: RestorePreview;
  error: Error | null;
}

export function RestorePreviewHeader({
  preview: { archive, summary },
  error,
}: RestorePreviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp, formatContent } = useBackupFormatter();
  const { mode, hasChanges, missingMediaCount, skippedChanges } = summary;
  const outcome = hasChanges ? mode : 'unchanged';

  return (
    <View style={styles.header}>
      {error ? (
        <FailureBanner operation="restore" error={error} />
      ) : (
        <IconHeading
          icon={hasChanges ? ArchiveRestore : Check}
          title={t(`backup.preview.${outcome}.title`)}
          message={t(`backup.preview.${outcome}.message`)}
        />
      )}
      <Card>
        <ListRow
          icon={FileArchive}
          title={formatTimestamp(archive.manifest.createdAt)}
          subtitle={formatContent(archive.manifest, archive.source.byteCount)}
        />
      </Card>
      {missingMediaCount > 0 && (
        <Banner message={t('backup.preview.missingMedia', { count: missingMediaCount })} />
      )}
      {hasChanges && <ChangeTable summary={summary} />}
      {skippedChanges.length > 0 && (
        <SectionLabel title={t('backup.preview.skipped', { count: skippedChanges.length })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
