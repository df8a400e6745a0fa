import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { fontFamilies } from '@/core/theme/typography';
import { MAX_INDIVIDUAL_COUNT } from '@/types/sighting';

import { IconButton } from '../IconButton';
import { AppTextInput } from './AppTextInput';

const DIGIT_WIDTH = 11;
/** A separator in front of a group of three digits, as in a pasted `1’200` or `1,200`. */
const THOUSANDS_SEPARATOR = /['’,.\s](?=\d{3}(?!\d))/g;

interface CountStepperProps {
  /** Read by screen readers only. */
  label: string;
  /** A positive integer, or null for "not counted". */
  value: number | null;
  onChange: (value: number | null) => void;
  max?: number;
}

export function CountStepper({
  label,
  value,
  onChange,
  max = MAX_INDIVIDUAL_COUNT,
}: CountStepperProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const count = value ?? 0;
  const text = value === null ? '' : String(value);

  function changeCount(nextCount: number): void {
    onChange(nextCount === 0 ? null : nextCount);
  }

  function stepCount(step: number): void {
    changeCount(count + step);
    // The screen reader's focus stays on the button, so it would not read the input.
    AccessibilityInfo.announceForAccessibility(String(count + step));
  }

  function handleChangeText(nextText: string): void {
    const digits = nextText.trim().replace(THOUSANDS_SEPARATOR, '');
    if (/^\d*$/.test(digits) && Number(digits) <= max) {
      changeCount(Number(digits));
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="outlined"
        accessibilityLabel={t('components.decrease', { label })}
        disabled={count === 0}
        onPress={() => stepCount(-1)}
      />
      <AppTextInput
        accessibilityLabel={label}
        inputMode="numeric"
        enterKeyHint="done"
        placeholder="?"
        selectTextOnFocus
        value={text}
        onChangeText={handleChangeText}
        style={[styles.input, { width: text.length * DIGIT_WIDTH * fontScale + spacing.lg }]}
      />
      <IconButton
        icon={Plus}
        variant="outlined"
        accessibilityLabel={t('components.increase', { label })}
        disabled={count >= max}
        onPress={() => stepCount(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.sansSemiBold,
    textAlign: 'center',
  },
});
