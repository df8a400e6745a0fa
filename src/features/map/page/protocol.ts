// The messages between the app and the map page. Each side validates what it receives.
import * as v from 'valibot';

import { positionSchema } from '@/core/coordinates/positionSchema';
import { BASE_MAPS } from '@/types/settings';

const index = v.pipe(v.number(), v.integer(), v.minValue(0));
const baseMap = v.picklist(BASE_MAPS);
const point = v.object({ ...positionSchema.entries, accuracyM: v.nullable(v.number()) });
const marker = v.object({ ...point.entries, label: v.string() });
const viewport = v.object({ center: positionSchema, zoom: v.number() });
const tileFailure = v.picklist(['offline', 'unavailable']);
const tileResult = v.variant('ok', [
  v.object({ ok: v.literal(true), dataUri: v.pipe(v.string(), v.startsWith('data:image/')) }),
  v.object({ ok: v.literal(false), failure: tileFailure }),
]);
const markerKind = v.picklist(['position', 'selection', 'user']);
const config = v.object({
  /** `static` takes no input. `pick` has a draggable position marker. */
  mode: v.picklist(['static', 'browse', 'pick']),
  colorScheme: v.picklist(['light', 'dark']),
  locale: v.string(),
  /** A screen reader announces a pin as this text, followed by its count. */
  pinLabel: v.string(),
});

const commandSchema = v.variant('type', [
  v.object({ type: v.literal('configure'), config }),
  /** The page requests no tile before this command. */
  v.object({ type: v.literal('setBaseMap'), baseMap }),
  /** The view fits the pins when `fitKey` differs from that of the previous pins. */
  v.object({ type: v.literal('setPins'), pinsJson: v.string(), fitKey: v.string() }),
  v.object({
    type: v.literal('setMarker'),
    kind: markerKind,
    marker: v.nullable(marker),
  }),
  /** Ignored once the user has moved the map. */
  v.object({ type: v.literal('setInitialCenter'), position: positionSchema }),
  v.object({ type: v.literal('centerOn'), point }),
  v.object({ type: v.literal('setViewport'), viewport }),
  v.object({ type: v.literal('zoomBy'), delta: v.number() }),
  v.object({ type: v.literal('resolveTile'), requestId: index, result: tileResult }),
  v.object({ type: v.literal('retryTiles') }),
]);

const eventSchema = v.variant('type', [
  v.object({ type: v.literal('ready') }),
  v.object({
    type: v.literal('tileRequested'),
    requestId: index,
    address: v.object({ baseMap, z: index, x: index, y: index }),
  }),
  v.object({ type: v.literal('tileCancelled'), requestId: index }),
  /** Why a tile in view is missing; null when none is. */
  v.object({ type: v.literal('tileFailureChanged'), failure: v.nullable(tileFailure) }),
  v.object({ type: v.literal('coverageChanged'), hasSwissCoverage: v.boolean() }),
  v.object({ type: v.literal('viewportChanged'), viewport }),
  /** A tap on the map, or the end of a drag of the position marker. */
  v.object({ type: v.literal('positionPicked'), position: positionSchema }),
  v.object({ type: v.literal('pinsSelected'), pinIds: v.array(index) }),
]);

/** Parallel arrays, with coordinates in millionths of a degree. See `getPinsJson`. */
const pinsSchema = v.pipe(
  v.object({ ids: v.array(v.number()), latsE6: v.array(v.number()), lonsE6: v.array(v.number()) }),
  v.check(
    ({ ids, latsE6, lonsE6 }) => latsE6.length === ids.length && lonsE6.length === ids.length,
  ),
);

/** From the app to the page. */
export type MapCommand = v.InferOutput<typeof commandSchema>;
/** From the page to the app. */
export type MapEvent = v.InferOutput<typeof eventSchema>;
export type MapConfig = v.InferOutput<typeof config>;
export type MapPoint = v.InferOutput<typeof point>;
export type MapMarker = v.InferOutput<typeof marker>;
export type MarkerKind = v.InferOutput<typeof markerKind>;
export type Viewport = v.InferOutput<typeof viewport>;
export type TileFailure = v.InferOutput<typeof tileFailure>;
export type TileResult = v.InferOutput<typeof tileResult>;

/** Parallel arrays: with an object per pin, garbage collection dominates the clustering time. */
export interface Pins {
  ids: number[];
  lats: number[];
  lons: number[];
}

function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, data: unknown): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), data);
  return result.success ? result.output : null;
}

/** Returns null when `data` is not a valid command. */
export function parseMapCommand(data: unknown): MapCommand | null {
  return parseJson(commandSchema, data);
}

/** Returns null when `data` is not a valid event. */
export function parseMapEvent(data: unknown): MapEvent | null {
  return parseJson(eventSchema, data);
}

export function parsePins(pinsJson: string): Pins {
  const columns = parseJson(pinsSchema, pinsJson);
  if (!columns) {
    throw new Error('pinsJson must contain the arrays ids, latsE6 and lonsE6, of equal length.');
  }
  return {
    ids: columns.ids,
    lats: columns.latsE6.map((latE6) => latE6 / 1e6),
    lons: columns.lonsE6.map((lonE6) => lonE6 / 1e6),
  };
}
