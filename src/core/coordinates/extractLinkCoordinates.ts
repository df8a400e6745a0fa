const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}(?:,|%2C)(?:[+ ]|%20)?${NUMBER}`;

/** In order of preference: a link's marker comes before the centre of its view. */
const LINK_PATTERNS = [
  `[?&](?:q|query|coordinate)=${PAIR}`, // geo: URIs, Google Maps, Apple Maps
  `!3d${NUMBER}!4d${NUMBER}`, // Google Maps
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`, // OpenStreetMap
  `[?&]crosshair=\\w+,${PAIR}`, // Swiss geoportal
  `^geo:(?!0,0\\?q=)${PAIR}`, // "geo:0,0?q=" introduces a search and is no position.
  `[?&](?:ll|center)=${PAIR}`, // Apple Maps, Swiss geoportal
  `[?&]E=${NUMBER}&N=${NUMBER}`, // Swiss geoportal
  `/@${PAIR}`, // Google Maps
  `#map=\\d+/${NUMBER}/${NUMBER}`, // OpenStreetMap
].map((source) => new RegExp(source, 'i'));

/** Returns the two coordinates of a `geo:` URI or a map link, or null when it has none. */
export function extractLinkCoordinates(text: string): [string, string] | null {
  for (const pattern of LINK_PATTERNS) {
    const [, first, second] = pattern.exec(text.trim()) ?? [];
    if (first && second) return [first, second];
  }
  return null;
}
