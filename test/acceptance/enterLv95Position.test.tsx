import { screen } from '@testing-library/react-native';

import { saveObservation, startCapture } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { readObservations } from '@test/support/notebookReads';
import { openManualEntry } from '@test/support/positionSteps';
import { renderApp } from '@test/support/renderApp';

test('a position that is entered in LV95 is stored in WGS84', async () => {
  const { user, database } = await renderApp({ url: '/settings' });
  await user.press(await screen.findByRole('radio', { name: /LV95/ }));
  await user.press(screen.getByRole('tab', { name: 'Gallery' }));

  await startCapture(user, 'Position only');
  await openManualEntry(user);
  await user.paste(await screen.findByLabelText('East (E)'), '2600000');
  await user.paste(screen.getByLabelText('North (N)'), '1200000');
  await pressButton(user, 'Use this position');
  await saveObservation(user);

  expect(await readObservations(database)).toMatchObject([
    {
      sightings: [
        { lat: expect.closeTo(46.951, 3), lon: expect.closeTo(7.439, 3), source: 'manual' },
      ],
    },
  ]);
});
