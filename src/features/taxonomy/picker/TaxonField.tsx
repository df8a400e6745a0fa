import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { TaxonSummary } from '@/types/taxon';

import { TaxonPicker } from './TaxonPicker';
import { getPathIcon } from '../getGroupIcon';
import { useRecentTaxa } from '../useRecentTaxa';
import { useTaxonPath } from '../useTaxonPath';

const RECENT_TAXON_COUNT = 8;

interface TaxonFieldProps {
  /** The id of a deleted or merged taxon counts as null. */
  value: string | null;
  onChange: (taxonId: string | null) => void;
}

export function TaxonField({ value, onChange }: TaxonFieldProps): ReactNode {
  const { t, language } = useTranslation();
  const { isTablet } = useBreakpoint();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const recentTaxa = useRecentTaxa({ limit: RECENT_TAXON_COUNT });
  const path = useTaxonPath(value).data ?? [];
  const taxon = path.at(-1);
  const displayName = taxon && getTaxonDisplayName(taxon, language);

  function renderChip(recentTaxon: TaxonSummary): ReactNode {
    const { text, isItalic } = getTaxonDisplayName(recentTaxon, language);
    const isSelected = recentTaxon.id === value;
    return (
      <Chip
        key={recentTaxon.id}
        label={text}
        scientific={isItalic}
        selected={isSelected}
        onPress={() => onChange(isSelected ? null : recentTaxon.id)}
      />
    );
  }

  return (
    <Field label={t('taxonomy.picker.title')}>
      <PickerField
        label={t('taxonomy.picker.title')}
        placeholder={t('taxonomy.picker.placeholder')}
        value={displayName?.text}
        scientific={displayName?.isItalic}
        icon={taxon ? getPathIcon(path) : Search}
        onPress={() => setIsPickerVisible(true)}
      />
      {recentTaxa.length > 0 && (
        <ChipGroup scrollable={!isTablet}>{recentTaxa.map(renderChip)}</ChipGroup>
      )}
      <TaxonPicker
        visible={isPickerVisible}
        value={taxon?.id ?? null}
        onChange={(selectedTaxon) => onChange(selectedTaxon?.id ?? null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}
