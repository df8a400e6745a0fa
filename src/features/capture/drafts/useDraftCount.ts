import { countDraftRows } from '@/db/drafts/draftRows';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from '@/features/observation/draft/DraftProvider';

/** Returns 0 until the count has loaded. */
export function useDraftCount(): number {
  return useDatabaseQuery([DRAFTS_QUERY_KEY, 'count'], countDraftRows).data ?? 0;
}
