import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SelectField } from '@/components/form/SelectField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { renderComponent } from '@test/support/renderComponent';
import { selectOption } from '@test/support/selectOption';

const RANK_OPTIONS = [
  { value: 'genus', label: 'Genus' },
  { value: 'species', label: 'Species' },
];

describe('TextField', () => {
  test('announces its error', () => {
    renderComponent(
      <TextField label="Name" value="" onChangeText={jest.fn()} error="Enter a name." />,
    );

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

describe('SearchField', () => {
  test('clears its text', () => {
    const onChangeText = jest.fn();
    renderComponent(<SearchField placeholder="Search" value="gent" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('SegmentedControl', () => {
  test.each([
    { checked: false, expectedCalls: [['species']] },
    { checked: true, expectedCalls: [] },
  ])('reports only a changed value (checked: $checked)', ({ checked, expectedCalls }) => {
    const onChange = jest.fn();
    renderComponent(
      <SegmentedControl
        accessibilityLabel="Rank"
        options={RANK_OPTIONS}
        value="genus"
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole('radio', { checked }));

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });

  test('does not grow its segments when compact', () => {
    renderComponent(
      <SegmentedControl
        compact
        accessibilityLabel="Rank"
        options={RANK_OPTIONS}
        value="genus"
        onChange={jest.fn()}
      />,
    );

    expect(screen.getByRole('radio', { checked: true })).not.toHaveStyle({ flexGrow: 1 });
  });
});

describe('SwitchRow', () => {
  test('toggles when the row is pressed', () => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow label="Save to library" value={false} onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Save to library', checked: false }));

    expect(onChange).toHaveBeenCalledWith(true);
  });
});

describe('SelectField', () => {
  test('reports the option selected in the native picker', async () => {
    const onChange = jest.fn();
    renderComponent(
      <SelectField label="Rank" options={RANK_OPTIONS} value="genus" onChange={onChange} />,
    );

    await selectOption('Rank', 'Species');

    expect(onChange.mock.calls).toEqual([['species']]);
  });
});
