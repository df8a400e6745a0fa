import { lookUpName } from '@/features/taxonomy/lookup/lookUpName';
import { createFakeSpeciesLookup } from '@test/fakes/speciesLookup';
import { getCannedResponseBody } from '@test/fakes/speciesLookupResponses';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { disableWrites } from '@test/support/databaseFailures';

const FAILURES = [
  [{ isOffline: true }, 'offline'],
  [{ delayMs: 8_001 }, 'unavailable'],
  [{ response: { status: 429, body: '' } }, 'unavailable'],
  [{ response: { status: 200, body: '<html>Sign in</html>' } }, 'unavailable'],
] as const;

async function setUpLookup() {
  const database = await createTestDatabase({ hasStarterTree: false });
  const speciesLookup = createFakeSpeciesLookup();

  async function runLookup(name = 'Rosalia alpina', kingdom?: string) {
    const outcome = lookUpName(database, speciesLookup, { name, kingdom });
    await jest.runAllTimersAsync();
    return outcome;
  }

  return { database, runLookup, setBehavior: speciesLookup.setBehavior };
}

beforeEach(() => jest.useFakeTimers());

describe('lookUpName', () => {
  test.each(FAILURES)('classifies %j as %s', async (behavior, expected) => {
    const { runLookup, setBehavior } = await setUpLookup();
    setBehavior(behavior);

    expect((await runLookup()).kind).toBe(expected);
  });

  test('accepts a response just before the timeout', async () => {
    const { runLookup, setBehavior } = await setUpLookup();
    setBehavior({ delayMs: 7_999 });

    expect((await runLookup()).kind).toBe('match');
  });

  test.each(FAILURES)('uses the cached response after %j', async (behavior, _kind) => {
    const { runLookup, setBehavior } = await setUpLookup();
    await runLookup('Rosalia alpina');
    setBehavior(behavior);

    expect(await runLookup('ROSALIA ALPINA')).toMatchObject({ kind: 'match', isCached: true });
  });

  test('prefers a new response to the cached one', async () => {
    const { runLookup } = await setUpLookup();
    await runLookup();

    expect((await runLookup()).isCached).toBe(false);
  });

  test('caches each kingdom of a homonym separately', async () => {
    const { runLookup, setBehavior } = await setUpLookup();
    await runLookup('Oenanthe', 'Plantae');
    setBehavior({ isOffline: true });

    expect((await runLookup('Oenanthe', 'Animalia')).kind).toBe('offline');
  });

  test('reports no match for homonyms within one kingdom', async () => {
    const { runLookup, setBehavior } = await setUpLookup();
    setBehavior({ response: { status: 200, body: getCannedResponseBody({ name: 'Oenanthe' }) } });

    expect((await runLookup('Oenanthe', 'Animalia')).kind).toBe('noMatch');
  });

  test('returns the match when the cache cannot be written', async () => {
    const { database, runLookup } = await setUpLookup();
    await disableWrites(database);

    expect((await runLookup()).kind).toBe('match');
  });
});
