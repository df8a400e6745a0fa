import Crosshair from 'lucide-react-native/icons/crosshair';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceList } from '@/components/form/ChoiceList';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { OutputDestination } from '@/services/outputFile';

import type { ExportOptions } from './exportSightings';

const FORMATS = [
  { value: 'csv', icon: Table },
  { value: 'semicolonCsv', icon: FileSpreadsheet },
  { value: 'gpx', icon: MapPinned },
] as const;

const PRECISIONS = [
  { value: 'exact', icon: Crosshair },
  { value: 'grid', icon: Grid3x3 },
] as const;

interface ExportFormProps {
  header: ReactNode;
  options: ExportOptions;
  onChange: (options: ExportOptions) => void;
  onExport: (destination: OutputDestination) => void;
}

export function ExportForm({ header, options, onChange, onExport }: ExportFormProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScrollBody>
        {header}
        <ChoiceList
          label={t('exportRecords.precisionLabel')}
          choices={PRECISIONS.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`exportRecords.precisions.${value}.title`),
            description: t(`exportRecords.precisions.${value}.description`),
          }))}
          value={options.precision}
          onChange={(precision) => onChange({ ...options, precision })}
        />
        <ChoiceList
          label={t('exportRecords.formatLabel')}
          choices={FORMATS.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`exportRecords.formats.${value}.title`),
            description: t(`exportRecords.formats.${value}.description`),
          }))}
          value={options.format}
          onChange={(format) => onChange({ ...options, format })}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('exportRecords.noMedia')}
        </AppText>
      </ScrollBody>
      <BottomBar>
        <Button
          label={t('exportRecords.share')}
          icon={Share}
          onPress={() => onExport('shareSheet')}
        />
        <Button
          label={t('exportRecords.saveToDirectory')}
          icon={FolderDown}
          variant="text"
          onPress={() => onExport('directory')}
        />
      </BottomBar>
    </>
  );
}
