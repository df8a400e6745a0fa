import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceList } from '@/components/form/ChoiceList';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { formatByteCount } from '@/core/i18n/formatByteCount';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { Overview } from './readOverview';
import { StatusCard } from './StatusCard';
import type { BackupRequest } from '../create/createBackup';
import type { BackupScope } from '../create/estimateBackupSize';

const SCOPES = [
  { value: 'everything', icon: Images },
  { value: 'recordsOnly', icon: FileText },
] as const;

interface BackupFormProps {
  banner: ReactNode;
  overview: Overview;
  scope: BackupScope;
  onScopeChange: (scope: BackupScope) => void;
  onBackUp: (request: BackupRequest) => void;
  onChooseFile: () => void;
}

export function BackupForm({
  banner,
  overview,
  scope,
  onScopeChange,
  onBackUp,
  onChooseFile,
}: BackupFormProps): ReactNode {
  const { t } = useTranslation();
  const { status, draftCount, estimatedBytes, availableBytes } = overview;

  return (
    <>
      <ScrollBody>
        {banner}
        <StatusCard status={status} />
        {draftCount > 0 && (
          <Banner
            title={t('backup.form.draftsTitle', { count: draftCount })}
            message={t('backup.form.draftsMessage')}
          />
        )}
        {estimatedBytes[scope] > availableBytes && (
          <Banner
            title={t('backup.form.lowSpaceTitle', { size: formatByteCount(availableBytes, t) })}
            message={t('backup.form.lowSpaceMessage')}
          />
        )}
        <ChoiceList
          label={t('backup.form.scopeLabel')}
          choices={SCOPES.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`backup.scopes.${value}.title`),
            description: t(`backup.scopes.${value}.description`, {
              size: formatByteCount(estimatedBytes[value], t),
            }),
          }))}
          value={scope}
          onChange={onScopeChange}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('backup.form.privacy')}
        </AppText>
        <SectionLabel title={t('backup.form.restoreLabel')} />
        <Card>
          <ListRow
            icon={ArchiveRestore}
            title={t('backup.form.restore')}
            subtitle={t('backup.form.restoreHint')}
            showChevron
            onPress={onChooseFile}
          />
        </Card>
      </ScrollBody>
      <BottomBar>
        <Button
          label={t('backup.form.saveToDirectory')}
          icon={FolderDown}
          onPress={() => onBackUp({ scope, destination: 'directory' })}
        />
        <Button
          label={t('backup.form.share')}
          icon={Share}
          variant="text"
          onPress={() => onBackUp({ scope, destination: 'shareSheet' })}
        />
      </BottomBar>
    </>
  );
}
