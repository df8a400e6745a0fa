import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';

import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

/** Each word of a query becomes one SQL condition. */
const MAX_QUERY_LENGTH = 100;

export interface SearchFieldHandle {
  clearAndFocus: () => void;
}

interface SearchFieldProps {
  ref?: Ref<SearchFieldHandle>;
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ ref, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearAndFocus(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ clearAndFocus }));

  return (
    <FieldFrame isFocused={isFocused} style={styles.frame}>
      <Icon icon={Search} />
      <AppTextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} accessibilityLabel={t('components.clear')} onPress={clearAndFocus} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: sizes.listRowInset },
  input: { flex: 1, minWidth: 0, minHeight: sizes.input, paddingHorizontal: spacing.md },
});
