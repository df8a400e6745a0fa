import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTheme } from '@/core/theme/ThemeProvider';

import type {
  DateTimePicker,
  DateTimePickerOptions,
  DateTimePickerViewProps,
} from '../dateTimePicker';

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialogs }
    : { presentation: 'inline', View: IosPicker };
}

/** Android has no combined mode, so the time dialog follows the date dialog. */
async function openAndroidDialogs({ mode, value }: DateTimePickerOptions): Promise<Date | null> {
  const date = await openAndroidDialog('date', value);
  return date && mode === 'datetime' ? openAndroidDialog('time', date) : date;
}

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      // The dialog fails only without an activity, when no message could be shown either.
      onError: () => resolve(null),
    });
  });
}

function IosPicker({ mode, value, onChange }: DateTimePickerViewProps): ReactNode {
  const { locale } = useTranslation();
  const { colorScheme, colors } = useTheme();
  return (
    <NativeDateTimePicker
      mode={mode}
      display="inline"
      value={value}
      timeZoneName="UTC"
      locale={locale}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
