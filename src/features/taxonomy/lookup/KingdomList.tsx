import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { getGroupIcon } from '../getGroupIcon';

/** GBIF's names, which the user's own roots need not have. */
const KINGDOMS = ['Animalia', 'Plantae', 'Fungi', 'Chromista', 'Protozoa', 'Bacteria'] as const;

export function KingdomList({ onSelect }: { onSelect: (kingdom: string) => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {KINGDOMS.map((kingdom) => (
        <ListRow
          key={kingdom}
          icon={getGroupIcon([kingdom])}
          title={t(`lookup.kingdom.${kingdom}`)}
          showChevron
          onPress={() => onSelect(kingdom)}
        />
      ))}
    </ListGroup>
  );
}
