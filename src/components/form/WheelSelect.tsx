import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';

import { Button } from '../Button';
import { BottomSheet } from '../overlay/BottomSheet';
import { Touchable } from '../Touchable';
import type { SelectionProps } from './selection';

interface WheelSelectProps<Value> extends SelectionProps<Value> {
  label: string;
  selectedLabel: string;
  children: ReactNode;
}

/** The iOS picker is an inline wheel, so `children` open it in a sheet. Done commits the value. */
export function WheelSelect<Value extends string>({
  label,
  selectedLabel,
  options,
  value,
  onChange,
  children,
}: WheelSelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingValue, setPendingValue] = useState(value);

  function openSheet(): void {
    setPendingValue(value);
    setIsOpen(true);
  }

  function commitValue(): void {
    setIsOpen(false);
    if (pendingValue !== value) {
      onChange(pendingValue);
    }
  }

  return (
    <>
      <Touchable accessibilityLabel={label} aria-valuetext={selectedLabel} onPress={openSheet}>
        {children}
      </Touchable>
      <BottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={<Button label={t('common.done')} onPress={commitValue} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={pendingValue}
          onValueChange={(nextValue) => setPendingValue(nextValue)}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { color: colors.onSurface },
}));
