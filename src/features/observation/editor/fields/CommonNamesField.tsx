import { type ReactNode, type Ref, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/form/TextField';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { appendNames } from '@/core/observation/appendContent';
import { spacing } from '@/core/theme/tokens';

import type { EditorFieldProps } from '../useEditorForm';

interface CommonNamesFieldProps extends EditorFieldProps {
  inputRef: Ref<TextInput>;
}

export function CommonNamesField({ control, inputRef }: CommonNamesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: names, onChange: setNames } = useController({
    control,
    name: 'commonNames',
  }).field;
  const { value: pendingName, onChange: setPendingName } = useController({
    control,
    name: 'pendingName',
  }).field;
  const [isAdding, setIsAdding] = useState(false);

  function confirmName(): void {
    if (pendingName === '') return;
    setNames(appendNames(names, [pendingName]));
    setPendingName('');
  }

  return (
    <View style={styles.section}>
      <SectionLabel title={t('editor.names.title')} />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            onRemove={() => setNames(names.filter((other) => other !== name))}
          />
        ))}
        <Chip
          variant="add"
          label={t('common.add')}
          accessibilityLabel={t('editor.names.add')}
          onPress={() => {
            confirmName();
            setIsAdding(true);
          }}
        />
      </ChipGroup>
      {(isAdding || pendingName !== '') && (
        <TextField
          ref={inputRef}
          label={t('editor.names.label')}
          hideLabel
          placeholder={t('editor.names.placeholder')}
          autoFocus={isAdding}
          autoCorrect={false}
          returnKeyType="done"
          value={pendingName}
          onChangeText={setPendingName}
          onFocus={() => setIsAdding(true)}
          onSubmitEditing={() => {
            confirmName();
            setIsAdding(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
