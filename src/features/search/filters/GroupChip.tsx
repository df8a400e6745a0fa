import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { ExistingTaxonPicker } from '@/features/taxonomy/picker/ExistingTaxonPicker';
import { useTaxon } from '@/features/taxonomy/useTaxon';

import type { FilterControlProps } from './filterControl';
import { PickerChip } from './PickerChip';

export function GroupChip({ filter, onChange }: FilterControlProps): ReactNode {
  const { t, language } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const groupId = filter.taxonId ?? null;
  const group = useTaxon(groupId);
  const groupName = group && getTaxonDisplayName(group, language);

  return (
    <>
      <PickerChip
        label={groupName?.text ?? t('search.group.label')}
        scientific={groupName?.isItalic}
        isSet={groupId !== null}
        onOpen={() => setIsPickerVisible(true)}
        onRemove={() => onChange({ taxonId: undefined })}
      />
      <ExistingTaxonPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        clearLabel={t('search.group.all')}
        value={groupId}
        onChange={(taxon) => onChange({ taxonId: taxon?.id, isUnidentified: undefined })}
      />
    </>
  );
}
