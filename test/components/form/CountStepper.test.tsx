import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CountStepper } from '@/components/form/CountStepper';
import { renderComponent } from '@test/support/renderComponent';

function ControlledStepper({ initialValue }: { initialValue: number | null }) {
  const [value, setValue] = useState(initialValue);
  return <CountStepper label="Count" value={value} onChange={setValue} max={5000} />;
}

describe('CountStepper', () => {
  test('increases an empty count to 1', () => {
    renderComponent(<ControlledStepper initialValue={null} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Count' }));

    expect(screen.getByLabelText('Count')).toHaveDisplayValue('1');
  });

  test('announces the count after a step', () => {
    renderComponent(<ControlledStepper initialValue={4} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Count' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('5');
  });

  test('decreases 1 to an empty count', () => {
    renderComponent(<ControlledStepper initialValue={1} />);

    fireEvent.press(screen.getByRole('button', { name: 'Decrease Count' }));

    expect(screen.getByLabelText('Count')).toHaveDisplayValue('');
  });

  test('disables Increase at max', () => {
    renderComponent(<ControlledStepper initialValue={5000} />);

    expect(screen.getByRole('button', { name: 'Increase Count' })).toBeDisabled();
  });

  test.each([
    ['250', '250'],
    ['1’200', '1200'],
    [' 12 ', '12'],
    ['', ''],
    ['0', ''],
  ])('reads the text %p as %p', (text, expectedText) => {
    renderComponent(<ControlledStepper initialValue={3} />);

    fireEvent.changeText(screen.getByLabelText('Count'), text);

    expect(screen.getByLabelText('Count')).toHaveDisplayValue(expectedText);
  });

  test.each(['1.5', '-2', 'many', '5001'])('keeps the count for the invalid text %p', (text) => {
    renderComponent(<ControlledStepper initialValue={3} />);

    fireEvent.changeText(screen.getByLabelText('Count'), text);

    expect(screen.getByLabelText('Count')).toHaveDisplayValue('3');
  });
});
