import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconHeading } from '@/components/IconHeading';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListRow } from '@/components/ListRow';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { preventLineBreaks } from '@/core/text/whitespace';

import type { CreatedBackup } from '../create/createBackup';
import { useBackupFormatter } from '../useBackupFormatter';

interface BackupResultStepProps {
  backup: CreatedBackup;
  onConfirm: (backup: CreatedBackup) => void;
  onClose: () => void;
}

export function BackupResultStep({ backup, onConfirm, onClose }: BackupResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatContent } = useBackupFormatter();
  const { file, manifest, missingMediaCount } = backup;
  const isShared = file.destination === 'shareSheet';

  return (
    <>
      <ScrollBody contentContainerStyle={styles.content}>
        <IconHeading
          icon={isShared ? Share : ShieldCheck}
          title={t(`backup.result.${file.destination}.title`)}
          message={t(`backup.result.${file.destination}.message`)}
        />
        <Card>
          <ListRow
            icon={FileArchive}
            title={file.fileName}
            subtitle={formatContent(manifest, file.byteCount)}
          >
            <SupportingText>
              {[
                t('common.observationCount', { count: manifest.recordCounts.observations }),
                t('common.sightingCount', { count: manifest.recordCounts.sightings }),
              ]
                .map(preventLineBreaks)
                .join(' · ')}
            </SupportingText>
          </ListRow>
        </Card>
        {missingMediaCount > 0 && (
          <Banner message={t('backup.result.missingMedia', { count: missingMediaCount })} />
        )}
      </ScrollBody>
      <BottomBar>
        {isShared ? (
          <>
            <Button label={t('backup.result.confirm')} onPress={() => onConfirm(backup)} />
            <Button label={t('backup.result.deny')} variant="text" onPress={onClose} />
          </>
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
