import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { COORDINATE_FORMATS } from '@/types/settings';

import {
  changeFormat,
  type CoordinateFieldName,
  createManualValues,
  FIELD_NAMES,
  getFieldError,
  isPartialInput,
  type ManualPositionValues,
  parsePairInField,
  translateHemisphere,
} from './manualPositionForm';

/** The `numeric` keypad of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
const MIN_FIELD_WIDTH = 130;

interface CoordinateFieldsProps {
  values: ManualPositionValues;
  onChange: (values: ManualPositionValues) => void;
  focusedName: CoordinateFieldName | null;
  onFocusChange: (name: CoordinateFieldName | null) => void;
}

export function CoordinateFields({
  values,
  onChange,
  focusedName,
  onFocusChange,
}: CoordinateFieldsProps): ReactNode {
  const { t, language } = useTranslation();
  const { fontScale } = useWindowDimensions();

  const fields = FIELD_NAMES[values.format].map((name) => {
    const isTyping = name === focusedName && isPartialInput(values.format, values[name]);
    return { name, error: isTyping ? null : getFieldError(values, name) };
  });
  const errors = [...new Set(fields.flatMap(({ error }) => error ?? []))];

  function splitPair(name: CoordinateFieldName, text: string): ManualPositionValues | null {
    const result = parsePairInField(name, text);
    return result?.ok ? createManualValues(result.position, values.format) : null;
  }

  function handleChangeText(name: CoordinateFieldName, text: string): void {
    // A typed pair is split on blur, since `46.951, 7` is valid before it is complete.
    const isPasted = text.length > values[name].length + 1;
    const splitValues = isPasted ? splitPair(name, text) : null;
    onChange(splitValues ?? { ...values, [name]: text, exactPosition: null });
  }

  function handleBlur(name: CoordinateFieldName): void {
    if (name === focusedName) onFocusChange(null);
    const splitValues = splitPair(name, values[name]);
    if (splitValues) onChange(splitValues);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('position.manual.format')}
        options={COORDINATE_FORMATS.map((value) => ({
          value,
          label: t(`position.manual.${value}`),
        }))}
        value={values.format}
        onChange={(format) => onChange(changeFormat(values, format))}
      />
      <View style={styles.fields}>
        {fields.map(({ name, error }) => (
          <TextField
            key={name}
            label={t(`position.manual.${name}`)}
            value={values[name]}
            invalid={error !== null}
            mono
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus={values.exactPosition !== null}
            onChangeText={(text) => handleChangeText(name, translateHemisphere(text, language))}
            onFocus={() => onFocusChange(name)}
            onBlur={() => handleBlur(name)}
            style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
          />
        ))}
      </View>
      {errors.map((error) => (
        <FieldError key={error} message={t(`position.errors.${error}`)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
