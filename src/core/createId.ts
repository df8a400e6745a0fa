import { v7 as createUuid } from 'uuid';

/** Time-ordered UUIDs keep index inserts sequential and break ties in creation order. */
export function createId(): string {
  return createUuid();
}
