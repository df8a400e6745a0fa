import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, type Ref, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { MarkdownNotes } from '../../notes/MarkdownNotes';
import type { EditorFieldProps } from '../useEditorForm';

interface NotesFieldProps extends EditorFieldProps {
  inputRef: Ref<TextInput>;
}

export function NotesField({ control, inputRef }: NotesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'notesMd' }).field;
  const [isPreview, setIsPreview] = useState(false);

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel title={t('editor.notes.title')} />
        <Button
          variant="text"
          size="small"
          icon={isPreview ? Pencil : Eye}
          label={t(isPreview ? 'editor.notes.write' : 'editor.notes.preview')}
          disabled={value.trim() === ''}
          onPress={() => setIsPreview(!isPreview)}
        />
      </View>
      {isPreview ? (
        <Card padded>
          <MarkdownNotes markdown={value} />
        </Card>
      ) : (
        <TextField
          ref={inputRef}
          label={t('editor.notes.title')}
          hideLabel
          multiline
          tall
          placeholder={t('editor.notes.placeholder')}
          hint={t('editor.notes.hint')}
          value={value}
          onChangeText={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
