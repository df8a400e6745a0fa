import { parsePins } from '@/features/map/page/protocol';

export function parsePinRows(pinsJson: string) {
  const { ids, lats, lons } = parsePins(pinsJson);
  return ids.map((id, index) => ({ id, lat: lats[index]!, lon: lons[index]! }));
}
