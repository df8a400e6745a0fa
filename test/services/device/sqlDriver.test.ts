import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlDriver } from '@/services/device/sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDriver(getAllAsync: () => Promise<unknown[][]>) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync })),
    finalizeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync: async () => statement });
  return { driver: await openDeviceSqlDriver(), statement };
}

test('a driver does not share its native connection', async () => {
  await openDriver(async () => []);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('notebook.db', { useNewConnection: true });
});

test('parameters are bound by position', async () => {
  const { driver, statement } = await openDriver(async () => []);

  await driver.execute('SELECT ?, ?', [null, 'fox']);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([null, 'fox']);
});

test('a failed statement is finalized', async () => {
  const { driver, statement } = await openDriver(() => Promise.reject(new Error('SQLITE_IOERR')));

  await expect(driver.execute('SELECT 1')).rejects.toThrow('SQLITE_IOERR');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
