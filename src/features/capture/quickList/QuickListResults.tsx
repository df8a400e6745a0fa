import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { AddTaxonSheet } from '@/features/taxonomy/form/AddTaxonSheet';
import { formatTypedName } from '@/features/taxonomy/picker/formatTypedName';
import { TaxonSearchResults } from '@/features/taxonomy/picker/TaxonSearchResults';
import type { TaxonSummary } from '@/types/taxon';

interface QuickListResultsProps {
  query: string;
  onSelect: (taxon: TaxonSummary) => void;
}

export function QuickListResults({ query, onSelect }: QuickListResultsProps): ReactNode {
  const { t } = useTranslation();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const name = formatTypedName(query);

  function selectAddedTaxon(taxon: TaxonSummary): void {
    setIsAddSheetVisible(false);
    onSelect(taxon);
  }

  return (
    <>
      <TaxonSearchResults
        query={query}
        selectedId={null}
        onSelect={onSelect}
        footer={
          <ListGroup>
            <ListRow
              icon={Plus}
              title={t('taxonomy.picker.addUnder', { name })}
              showChevron
              onPress={() => setIsAddSheetVisible(true)}
            />
          </ListGroup>
        }
      />
      {isAddSheetVisible && (
        <AddTaxonSheet
          initialName={name}
          onAdded={selectAddedTaxon}
          onClose={() => setIsAddSheetVisible(false)}
        />
      )}
    </>
  );
}
