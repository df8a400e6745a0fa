import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getTimestamp } from '@/core/datetime/timestamp';
import { setLastBackup } from '@/db/backup/backupStatus';
import { countRecords } from '@/db/backup/recordQueries';
import { useBackupReminder } from '@/features/backup/useBackupReminder';
import { insertObservation } from '@test/support/factories';
import { renderInApp } from '@test/support/renderApp';

import { createDeviceWithPhoto } from './backupFixture';

function Reminder() {
  return <Text>{useBackupReminder()}</Text>;
}

test('reports that a notebook in use has no backup', async () => {
  const { database } = await createDeviceWithPhoto();

  await renderInApp(<Reminder />, { database });

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

test('counts the sightings that were saved after the last backup, whatever their date', async () => {
  const { database } = await createDeviceWithPhoto();
  await setLastBackup(database, {
    createdAt: getTimestamp(),
    includesMedia: true,
    recordCounts: await countRecords(database),
  });
  jest.advanceTimersByTime(1000);
  await insertObservation(database, { sightings: [{ observedAt: '1998-07-12' }] });

  await renderInApp(<Reminder />, { database });

  expect(await screen.findByText('1 sighting since the last backup')).toBeOnTheScreen();
});
