import Crosshair from 'lucide-react-native/icons/crosshair';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceList } from '@/components/form/ChoiceList';
import { FieldError } from '@/components/form/FieldError';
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

/** `precision` has no default, so that exact positions are never shared by oversight. */
export interface ExportChoices {
  format: ExportOptions['format'];
  precision: ExportOptions['precision'] | null;
}

interface ExportFormProps {
  header: ReactNode;
  choices: ExportChoices;
  onChange: (choices: ExportChoices) => void;
  onExport: (options: ExportOptions) => void;
}

export function ExportForm({ header, choices, onChange, onExport }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitChoices(destination: OutputDestination): void {
    const { format, precision } = choices;
    setIsSubmitted(true);
    if (precision) onExport({ format, precision, destination });
  }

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
          value={choices.precision}
          onChange={(precision) => onChange({ ...choices, precision })}
        />
        <ChoiceList
          label={t('exportRecords.formatLabel')}
          choices={FORMATS.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`exportRecords.formats.${value}.title`),
            description: t(`exportRecords.formats.${value}.description`),
          }))}
          value={choices.format}
          onChange={(format) => onChange({ ...choices, format })}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('exportRecords.noMedia')}
        </AppText>
      </ScrollBody>
      <BottomBar>
        {isSubmitted && !choices.precision && (
          <FieldError message={t('exportRecords.precisionMissing')} />
        )}
        <Button
          label={t('exportRecords.share')}
          icon={Share}
          onPress={() => submitChoices('shareSheet')}
        />
        <Button
          label={t('exportRecords.saveToDirectory')}
          icon={FolderDown}
          variant="text"
          onPress={() => submitChoices('directory')}
        />
      </BottomBar>
    </>
  );
}
