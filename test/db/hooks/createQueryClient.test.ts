import { setImmediate } from 'node:timers/promises';

import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/db/hooks/createQueryClient';

/** Returns the final data of a query whose first read starts before a write and ends after it. */
async function readDuringWrite(options: { staleTime?: 'static' } = {}) {
  const queryClient = createQueryClient();
  let storedValue = 'before write';
  const observer = new QueryObserver(queryClient, {
    ...options,
    queryKey: ['value'],
    queryFn: () => setImmediate(storedValue),
  });
  const unsubscribe = observer.subscribe(() => undefined);

  await new MutationObserver(queryClient, {
    mutationFn: async () => {
      storedValue = 'after write';
    },
  }).mutate();
  await setImmediate();

  const { data } = observer.getCurrentResult();
  unsubscribe();
  queryClient.clear();
  return data;
}

test('a write restarts a query that is loading for the first time', async () => {
  expect(await readDuringWrite()).toBe('after write');
});

test('a write does not interrupt a static query', async () => {
  expect(await readDuringWrite({ staleTime: 'static' })).toBe('before write');
});
