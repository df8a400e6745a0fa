import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listRecordedGroups } from '@/db/search/recordedGroups';
import { getGroupIcon } from '@/features/taxonomy/getGroupIcon';

export function RecordedGroups({ onSelect }: { onSelect: (taxonId: string) => void }): ReactNode {
  const { t, language } = useTranslation();
  const groups = useDatabaseQuery(['recordedGroups'], listRecordedGroups).data ?? [];
  if (groups.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('search.group.recorded')} />
      <ChipGroup>
        {groups.map((group) => (
          <Chip
            key={group.id}
            icon={getGroupIcon(group.pathNames)}
            label={getTaxonDisplayName(group, language).text}
            onPress={() => onSelect(group.id)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
