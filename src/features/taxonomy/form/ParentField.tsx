import { type ReactNode, useState } from 'react';

import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName, isItalicRank } from '@/core/observation/displayName';
import type { Taxon } from '@/types/taxon';

import type { ParentSelection } from './useParentSelection';
import { getPathIcon } from '../getGroupIcon';
import { ParentPicker } from '../picker/ParentPicker';

interface ParentFieldProps {
  selection: ParentSelection;
  error: string | undefined;
}

export function ParentField({ selection, error }: ParentFieldProps): ReactNode {
  const { t, language } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { parentId, parentPath, setParentId, homonymPaths, missingGenusName } = selection;
  const parent = parentPath.at(-1);
  const homonymName = homonymPaths[0]?.at(-1)?.name;
  const label = t('taxonomy.form.parent');

  function renderHomonym(path: Taxon[]): ReactNode {
    const taxonId = path.at(-1)?.id ?? null;
    const names = path.map((taxon) => getTaxonDisplayName(taxon, language).text);
    return (
      <ListRow
        key={taxonId}
        icon={getPathIcon(path)}
        title={names[0]}
        subtitle={names.slice(1).slice(-2).join(' › ')}
        selected={taxonId === parentId}
        onPress={() => setParentId(taxonId)}
      />
    );
  }

  return (
    <>
      <Field label={label} error={error}>
        <PickerField
          label={label}
          placeholder={t(
            selection.isParentRequired ? 'taxonomy.form.chooseParent' : 'taxonomy.topLevel',
          )}
          value={parent?.name}
          icon={parent && getPathIcon(parentPath)}
          scientific={parent && isItalicRank(parent.rank)}
          onPress={() => setIsPickerVisible(true)}
        />
      </Field>
      {homonymName !== undefined && (
        <>
          <SupportingText>{t('taxonomy.form.homonymGenus', { name: homonymName })}</SupportingText>
          <ListGroup>{homonymPaths.map(renderHomonym)}</ListGroup>
        </>
      )}
      {missingGenusName !== null && (
        <ListGroup>
          <SwitchRow
            label={t('taxonomy.form.addGenus', { name: missingGenusName })}
            value={selection.addsGenus}
            onChange={selection.setAddsGenus}
          />
        </ListGroup>
      )}
      <ParentPicker
        visible={isPickerVisible}
        title={label}
        value={parentId}
        onChange={(taxon) => setParentId(taxon?.id ?? null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
