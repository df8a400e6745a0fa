import { v7 as createUuid } from 'uuid';

/**
 * Returns a generator of ascending UUIDs. `createId` requests random bytes for each id, which is a
 * native call on the phone; these ids share one time and one random part, and differ in a counter.
 */
export function createIdSequence(): () => string {
  const random = crypto.getRandomValues(new Uint8Array(16));
  const msecs = Date.now();
  let idCount = 0;
  return () => createUuid({ random, msecs, seq: idCount++ });
}
