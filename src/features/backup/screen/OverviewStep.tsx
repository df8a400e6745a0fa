import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FormColumn } from '@/components/layout/FormColumn';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { useServices } from '@/services/useServices';

import { BackupForm } from './BackupForm';
import { type Failure, FailureBanner } from './FailureBanner';
import { type Overview, readOverview } from './readOverview';
import type { BackupRequest } from '../create/createBackup';
import type { BackupScope } from '../create/estimateBackupSize';

interface OverviewStepProps {
  failure: Failure | null;
  /** Null until the user chooses. Until then, an empty notebook offers Restore instead of the form. */
  scope: BackupScope | null;
  onScopeChange: (scope: BackupScope) => void;
  onBackUp: (request: BackupRequest) => void;
  onChooseFile: () => void;
}

export function OverviewStep({ failure, scope, ...handlers }: OverviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const query = useDatabaseQuery(['backupOverview'], (database) =>
    readOverview(database, fileSystem),
  );
  const banner = failure && <FailureBanner {...failure} />;

  function renderContent(overview: Overview): ReactNode {
    if (overview.recordCounts.observations > 0 || scope !== null) {
      return (
        <BackupForm
          {...handlers}
          banner={banner}
          overview={overview}
          scope={scope ?? 'everything'}
        />
      );
    }
    return (
      <>
        <FormColumn style={styles.banner}>{banner}</FormColumn>
        <EmptyState
          icon={ArchiveRestore}
          title={t('backup.empty.title')}
          message={t('backup.empty.message')}
          action={{
            label: t('backup.empty.chooseFile'),
            icon: FolderOpen,
            onPress: handlers.onChooseFile,
          }}
          secondaryAction={{
            label: t('backup.empty.backUpTree'),
            onPress: () => handlers.onScopeChange('everything'),
          }}
        />
      </>
    );
  }

  return <QueryContent query={query}>{renderContent}</QueryContent>;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
});
