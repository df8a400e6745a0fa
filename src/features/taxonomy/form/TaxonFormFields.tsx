import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonFields } from '@/db/taxa/treeEdits';
import { type Language, LANGUAGES } from '@/types/settings';
import { RANKS } from '@/types/taxon';

import { MAX_NAME_LENGTH } from './useTaxonForm';

interface TaxonFormFieldsProps {
  control: Control<TaxonFields>;
  /** Further fields, between the rank and the common names. */
  children?: ReactNode;
}

export function TaxonFormFields({ control, children }: TaxonFormFieldsProps): ReactNode {
  const { t, language: appLanguage } = useTranslation();
  const [showsAllLanguages, setShowsAllLanguages] = useState(false);
  const rank = useController({ control, name: 'rank' });
  const otherLanguages = LANGUAGES.filter((language) => language !== appLanguage);
  const languages = showsAllLanguages ? [appLanguage, ...otherLanguages] : [appLanguage];

  return (
    <>
      <NameField control={control} name="name" label={t('taxonomy.form.name')} />
      <SelectField
        label={t('taxonomy.form.rank')}
        options={RANKS.map((value) => ({ value, label: t(`taxonomy.rank.${value}`) }))}
        value={rank.field.value}
        onChange={rank.field.onChange}
        error={rank.fieldState.error?.message}
      />
      {children}
      {languages.map((language) => (
        <NameField
          key={language}
          control={control}
          name={`commonNames.${language}`}
          label={t(`taxonomy.form.commonName.${language}`)}
        />
      ))}
      {!showsAllLanguages && (
        <Button
          label={t('taxonomy.form.otherLanguages')}
          icon={Languages}
          variant="text"
          size="small"
          onPress={() => setShowsAllLanguages(true)}
          style={styles.languagesButton}
        />
      )}
    </>
  );
}

interface NameFieldProps {
  control: Control<TaxonFields>;
  name: 'name' | `commonNames.${Language}`;
  label: string;
}

function NameField({ control, name, label }: NameFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      label={label}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
    />
  );
}

const styles = StyleSheet.create({
  languagesButton: { alignSelf: 'flex-start' },
});
