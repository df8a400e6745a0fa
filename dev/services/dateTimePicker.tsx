import type { ReactNode } from 'react';

import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, spacing } from '@/core/theme/tokens';
import { fontFamilies } from '@/core/theme/typography';
import type { DateTimePicker, DateTimePickerViewProps } from '@/services/dateTimePicker';

export function createPreviewDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', View: BrowserPicker };
}

function BrowserPicker({ mode, value, onChange }: DateTimePickerViewProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  return (
    <input
      aria-label="Date picker input"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      required
      min={formatInputValue(new Date('1900-01-01'), mode)}
      max={formatInputValue(new Date('2100-01-01'), mode)}
      defaultValue={formatInputValue(value, mode)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(new Date(target.valueAsNumber));
      }}
      style={{
        alignSelf: 'stretch',
        padding: spacing.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.surface,
        colorScheme,
        fontFamily: fontFamilies.sans,
        fontSize: 16,
      }}
    />
  );
}

function formatInputValue(date: Date, mode: DateTimePickerViewProps['mode']): string {
  return date.toISOString().slice(0, mode === 'date' ? 10 : 16);
}
