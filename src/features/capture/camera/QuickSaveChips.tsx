import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useRecentTaxa } from '@/features/taxonomy/useRecentTaxa';
import type { TaxonSummary } from '@/types/taxon';

const RECENT_SPECIES_COUNT = 8;

interface QuickSaveChipsProps {
  /** The species are read while hidden too, so that all chips appear together. */
  visible: boolean;
  onSelect: (taxon: TaxonSummary | null) => void;
}

export function QuickSaveChips({ visible, onSelect }: QuickSaveChipsProps): ReactNode {
  const { t, language } = useTranslation();
  const recentSpecies = useRecentTaxa({ limit: RECENT_SPECIES_COUNT, rank: 'species' });
  if (!visible) return null;

  return (
    <ChipGroup scrollable>
      <Chip icon={Clock} label={t('capture.camera.identifyLater')} onPress={() => onSelect(null)} />
      {recentSpecies.map((taxon) => {
        const { text, isItalic } = getTaxonDisplayName(taxon, language);
        return (
          <Chip
            key={taxon.id}
            label={text}
            scientific={isItalic}
            accessibilityLabel={t('capture.camera.saveAs', { name: text })}
            onPress={() => onSelect(taxon)}
          />
        );
      })}
    </ChipGroup>
  );
}
