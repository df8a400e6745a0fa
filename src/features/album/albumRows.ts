import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import type { AlbumChild, AlbumNode } from '@/db/album/albumQueries';
import type { ObservationSummary } from '@/types/observation';

export type AlbumRow =
  | { type: 'recordedChildren'; children: AlbumChild[] }
  | { type: 'ownObservations'; observations: ObservationSummary[] }
  | { type: 'unrecordedChild'; child: AlbumChild; index: number; count: number }
  | { type: 'toIdentify' | 'ownHeading' | 'showMore' | 'unrecordedHeading' };

/** Recorded children, then the node's own observations, then the children without any. */
export function createAlbumRows(
  node: AlbumNode,
  ownObservations: readonly ObservationSummary[],
  columnCount: number,
): AlbumRow[] {
  const recorded = node.children
    .filter((child) => child.observationCount > 0)
    .sort((left, right) => right.observationCount - left.observationCount);
  const unrecorded = node.children.filter((child) => child.observationCount === 0);
  const rows: AlbumRow[] = [];

  for (const children of splitIntoChunks(recorded, columnCount)) {
    rows.push({ type: 'recordedChildren', children });
  }

  if (node.path.length === 0) {
    if (node.ownObservationCount > 0) rows.push({ type: 'toIdentify' });
  } else if (ownObservations.length > 0) {
    rows.push({ type: 'ownHeading' });
    for (const observations of splitIntoChunks(ownObservations, columnCount)) {
      rows.push({ type: 'ownObservations', observations });
    }
    if (ownObservations.length < node.ownObservationCount) rows.push({ type: 'showMore' });
  }

  if (unrecorded.length > 0) rows.push({ type: 'unrecordedHeading' });
  unrecorded.forEach((child, index) => {
    rows.push({ type: 'unrecordedChild', child, index, count: unrecorded.length });
  });
  return rows;
}
