import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import type { Position } from '@/types/position';
import { tapMap } from '@test/support/mapSteps';
import { enterPosition } from '@test/support/positionSteps';
import { renderInApp } from '@test/support/renderApp';

async function renderOverlay(initialPosition: Position | null = null) {
  const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
  const app = await renderInApp(
    <ManualPositionOverlay visible initialPosition={initialPosition} {...callbacks} />,
  );
  return { ...app, ...callbacks };
}

test('submits coordinates with decimal commas and a minus sign', async () => {
  const { user, onSubmit } = await renderOverlay();
  await enterPosition(user, { lat: '-33,9', lon: '18,4' });
  expect(onSubmit).toHaveBeenCalledWith({ lat: -33.9, lon: 18.4 });
});

test('the keyboard has a minus sign', async () => {
  await renderOverlay();
  const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
  expect(screen.getByLabelText('Latitude')).toHaveProp('keyboardType', keyboardType);
});

test.each(['Latitude', 'Longitude'])('a pair pasted into %s fills both fields', async (label) => {
  const { user } = await renderOverlay();
  await user.paste(screen.getByLabelText(label), '46.951, 7.439');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('46.95100');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('7.43900');
});

test('a pair typed into one field is read in full', async () => {
  const { user, onSubmit } = await renderOverlay();
  await user.type(screen.getByLabelText('Latitude'), '46.9, 7.43', { skipBlur: true });
  await user.press(screen.getByRole('button', { name: 'Use this position' }));
  expect(onSubmit).toHaveBeenCalledWith({ lat: 46.9, lon: 7.43 });
});

test('an out-of-range coordinate names its range and cannot be submitted', async () => {
  const { user, onSubmit } = await renderOverlay();
  await enterPosition(user, { easting: '2 634 812', northing: '1 960 247' });
  expect(screen.getByText('North must be from 1 070 000 to 1 300 000.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a partly typed coordinate shows no error', async () => {
  const { user } = await renderOverlay();
  await user.press(screen.getByRole('radio', { name: 'Swiss LV95' }));
  await user.type(screen.getByLabelText('East (E)'), '263', { skipBlur: true });
  expect(screen.queryByText(/East must be/)).toBeNull();
});

test('a tap on the map fills the fields', async () => {
  const { services } = await renderOverlay();
  await tapMap(services, { lat: 46.5, lon: 8.25 });
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('8.25000');
});

test('closing with typed text prompts for confirmation', async () => {
  const { user, onClose } = await renderOverlay();
  await user.paste(screen.getByLabelText('Latitude'), '46.9');
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByText('Discard this position?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closing after only a change of format does not prompt', async () => {
  const { user, onClose } = await renderOverlay({ lat: 46.9, lon: 7.4 });
  await user.press(screen.getByRole('radio', { name: 'Swiss LV95' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
