import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { OverlayProps } from '@/components/overlay/Portal';
import { convertFromUtcDate, convertToUtcDate, getDatePart } from '@/core/datetime/observedAt';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type {
  DateTimePickerOptions,
  DialogDateTimePicker,
  InlineDateTimePicker,
} from '@/services/dateTimePicker';
import { useServices } from '@/services/useServices';

interface DateTimeOverlayProps extends OverlayProps {
  title: string;
  mode: DateTimePickerOptions['mode'];
  /** In the format of `observedAt`. */
  value: string;
  /** Receives a date alone in `date` mode. `onClose` follows. */
  onSelect: (value: string) => void;
}

interface PresentationProps<Picker> extends DateTimePickerOptions {
  picker: Picker;
  /** Receives null when the user cancels. */
  onFinish: (value: Date | null) => void;
}

export function DateTimeOverlay({
  visible,
  title,
  mode,
  value,
  onSelect,
  onClose,
}: DateTimeOverlayProps): ReactNode {
  const { dateTimePicker } = useServices();
  if (!visible) return null;

  function handleFinish(date: Date | null): void {
    if (date) {
      const observedAt = convertFromUtcDate(date);
      onSelect(mode === 'date' ? getDatePart(observedAt) : observedAt);
    }
    onClose();
  }

  const props = { mode, value: convertToUtcDate(value), onFinish: handleFinish };
  return dateTimePicker.presentation === 'dialog' ? (
    <PickerDialog picker={dateTimePicker} {...props} />
  ) : (
    <PickerSheet picker={dateTimePicker} title={title} {...props} />
  );
}

function PickerDialog({
  picker,
  onFinish,
  ...options
}: PresentationProps<DialogDateTimePicker>): null {
  const openDialog = useEffectEvent(() => picker.openDialog(options));
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    void openDialog().then((date) => handleFinish(date));
  }, []);
  return null;
}

function PickerSheet({
  picker,
  title,
  mode,
  value,
  onFinish,
}: PresentationProps<InlineDateTimePicker> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet
      visible
      title={title}
      onClose={() => onFinish(null)}
      footer={<Button label={t('common.done')} onPress={() => onFinish(selectedDate)} />}
    >
      <View style={styles.picker}>
        <picker.View mode={mode} value={selectedDate} onChange={setSelectedDate} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
