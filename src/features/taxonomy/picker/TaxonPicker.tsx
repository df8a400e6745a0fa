import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonSummary } from '@/types/taxon';

import { ExistingTaxonPicker, type TaxonPickerProps } from './ExistingTaxonPicker';
import { formatTypedName } from './formatTypedName';
import { AddTaxonSheet } from '../form/AddTaxonSheet';
import { LookupSheet } from '../lookup/LookupSheet';

interface ActiveSheet {
  kind: 'add' | 'lookup';
  name: string;
}

/** Selects a taxon, and can add a missing one manually or from GBIF. */
export function TaxonPicker(props: TaxonPickerProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<ActiveSheet | null>(null);

  function selectAddedTaxon(taxon: TaxonSummary): void {
    setSheet(null);
    props.onChange(taxon);
    props.onClose();
  }

  function renderSearchFooter(query: string): ReactNode {
    const name = formatTypedName(query);
    return (
      <>
        <SectionLabel title={t('taxonomy.picker.notInTree')} />
        <ListGroup>
          <ListRow
            icon={Plus}
            title={t('taxonomy.picker.addUnder', { name })}
            showChevron
            onPress={() => setSheet({ kind: 'add', name })}
          />
          <ListRow
            icon={Globe}
            title={t('lookup.title')}
            subtitle={t('lookup.privacyHint')}
            showChevron
            onPress={() => setSheet({ kind: 'lookup', name })}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <>
      <ExistingTaxonPicker {...props} renderSearchFooter={renderSearchFooter} />
      {sheet?.kind === 'lookup' && (
        <LookupSheet
          name={sheet.name}
          onAdded={selectAddedTaxon}
          onAddManually={() => setSheet({ ...sheet, kind: 'add' })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'add' && (
        <AddTaxonSheet
          initialName={sheet.name}
          onAdded={selectAddedTaxon}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
