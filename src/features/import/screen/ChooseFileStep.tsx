import Binoculars from 'lucide-react-native/icons/binoculars';
import Bird from 'lucide-react-native/icons/bird';
import Database from 'lucide-react-native/icons/database';
import Feather from 'lucide-react-native/icons/feather';
import FileInput from 'lucide-react-native/icons/file-input';
import Leaf from 'lucide-react-native/icons/leaf';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../limits';
import { StepIntroduction } from './StepIntroduction';
import type { FileErrorCode } from './useImportFlow';

const SOURCES = [
  { key: 'inaturalist', name: 'iNaturalist', icon: Leaf },
  { key: 'ebird', name: 'eBird', icon: Bird },
  { key: 'observationOrg', name: 'Observation.org', icon: Binoculars },
  { key: 'ornitho', name: 'ornitho', icon: Feather },
  { key: 'darwinCore', name: 'Darwin Core', icon: Database },
] as const;

const LIMITS = { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_ROW_COUNT };

interface ChooseFileStepProps {
  errorCode: FileErrorCode | null;
  isPickingFile: boolean;
  onPickFile: () => void;
}

export function ChooseFileStep({
  errorCode,
  isPickingFile,
  onPickFile,
}: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScrollBody>
        <StepIntroduction
          title={t('importRecords.choose.title')}
          message={t('importRecords.choose.message')}
        />
        {errorCode && (
          <Banner tone="error" message={t(`importRecords.errors.${errorCode}`, LIMITS)} />
        )}
        <ListGroup>
          {SOURCES.map(({ key, name, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={name}
              subtitle={t(`importRecords.sources.${key}`)}
            />
          ))}
          <ListRow
            icon={Table}
            title={t('importRecords.ownSheet')}
            subtitle={t('importRecords.sources.sheet')}
          />
        </ListGroup>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('importRecords.choose.limits', LIMITS)}
        </AppText>
      </ScrollBody>
      <BottomBar>
        <Button
          label={t('importRecords.choose.action')}
          icon={FileInput}
          loading={isPickingFile}
          onPress={onPickFile}
        />
      </BottomBar>
    </>
  );
}
