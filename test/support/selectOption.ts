import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

interface NativePickerProps {
  items: { label: string; value?: string }[];
}

/** Selects `optionLabel` in the SelectField named `label`, with the native picker's own event. */
export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') {
    fireEvent.press(await screen.findByLabelText(label));
  }

  const picker = await screen.findByLabelText(label);
  const { items } = picker.props as NativePickerProps;
  const index = items.findIndex((item) => item.label === optionLabel);
  if (index === -1) {
    throw new Error(`SelectField "${label}" has no option with the label "${optionLabel}".`);
  }

  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', {
      nativeEvent: { newValue: items[index]?.value, newIndex: index },
    });
    fireEvent.press(screen.getByRole('button', { name: /^(Done|Fertig|Terminé|Fine)$/ }));
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}
