import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { COORDINATE_FORMATS } from '@/types/settings';

import { ColumnField } from './ColumnField';
import { StepIntroduction } from './StepIntroduction';
import { type ColumnMapping, listMissingFields, type MappableField } from '../table/fields';
import type { ColumnSamples } from '../table/suggestMapping';

interface MappingStepProps {
  samples: ColumnSamples;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

export function MappingStep({
  samples,
  mapping,
  onChange,
  onContinue,
}: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { coordinateFormat = 'wgs84' } = mapping;
  const missingFields = listMissingFields(mapping);

  function getFieldLabel(field: MappableField): string {
    return field === 'north' || field === 'east'
      ? t(`importRecords.coordinates.${coordinateFormat}.${field}`)
      : t(`importRecords.fields.${field}`);
  }

  function renderFields(fields: MappableField[]): ReactNode {
    return (
      <ListGroup>
        {fields.map((field) => (
          <ColumnField
            key={field}
            label={getFieldLabel(field)}
            samples={samples}
            columnName={mapping[field]}
            onChange={(columnName) => onChange({ ...mapping, [field]: columnName })}
          />
        ))}
      </ListGroup>
    );
  }

  function submitMapping(): void {
    setIsSubmitted(true);
    if (missingFields.length === 0) onContinue();
  }

  return (
    <>
      <ScrollBody>
        <StepIntroduction
          title={t('importRecords.mapping.title')}
          message={t('importRecords.mapping.message')}
        />
        <SectionLabel title={t('importRecords.mapping.nameSection')} />
        {renderFields(['scientificName', 'commonName'])}
        <SectionLabel title={t('importRecords.mapping.timeSection')} />
        {renderFields(mapping.date ? ['date', 'time'] : ['date', 'day', 'month', 'year', 'time'])}
        <SectionLabel title={t('importRecords.mapping.positionSection')} />
        <SegmentedControl
          accessibilityLabel={t('importRecords.mapping.positionSection')}
          options={COORDINATE_FORMATS.map((value) => ({
            value,
            label: t(`importRecords.coordinates.${value}.name`),
          }))}
          value={coordinateFormat}
          onChange={(value) => onChange({ ...mapping, coordinateFormat: value })}
        />
        {renderFields(
          coordinateFormat === 'lv95'
            ? ['east', 'north', 'accuracy']
            : ['north', 'east', 'accuracy'],
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {t('importRecords.mapping.pairHint')}
        </AppText>
        <SectionLabel title={t('importRecords.mapping.detailSection')} />
        {renderFields(['count', 'note'])}
      </ScrollBody>
      <BottomBar>
        {isSubmitted && missingFields.length > 0 && (
          <FieldError
            message={t('importRecords.mapping.missing', {
              fields: missingFields.map(getFieldLabel).join(', '),
            })}
          />
        )}
        <Button label={t('importRecords.mapping.action')} onPress={submitMapping} />
      </BottomBar>
    </>
  );
}
