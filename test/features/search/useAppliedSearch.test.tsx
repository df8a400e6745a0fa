import { fireEvent } from '@testing-library/react-native';

import { openDatabase } from '@/db/openDatabase';
import { createSeededSqlDriver } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { getSearchField, searchText, waitForResults } from '@test/support/searchSteps';

import { FOX } from './notebook';

const KEYSTROKES = ['f', 'fo', 'fox'];

async function renderSearchWithQueryLog() {
  const driver = await createSeededSqlDriver();
  const execute = jest.spyOn(driver, 'execute');
  const database = await openDatabase(driver);
  await insertObservation(database, FOX);
  const app = await renderApp({ database, url: '/search' });
  await waitForResults();

  function listQueriedTexts() {
    return KEYSTROKES.filter((text) =>
      execute.mock.calls.some(([, params]) => params?.includes(text)),
    );
  }

  return { ...app, listQueriedTexts };
}

test('fast typing queries only the final text', async () => {
  const { listQueriedTexts } = await renderSearchWithQueryLog();

  for (const text of KEYSTROKES) {
    fireEvent.changeText(getSearchField(), text);
    await advanceTime(50);
  }
  await waitForResults();

  expect(listQueriedTexts()).toEqual(['fox']);
});

test('text that is replaced while an earlier query waits is never queried', async () => {
  const { user, database, listQueriedTexts } = await renderSearchWithQueryLog();
  const lockDurationMs = 10_000;
  void database.transaction(() => new Promise((resolve) => setTimeout(resolve, lockDurationMs)));

  for (const text of KEYSTROKES) await searchText(user, text);
  await advanceTime(lockDurationMs);
  await waitForResults();

  expect(listQueriedTexts()).toEqual(['f', 'fox']);
});
