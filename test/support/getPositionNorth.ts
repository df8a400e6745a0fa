const METRES_PER_LAT_DEGREE = 111_195;

/** The position `distanceM` north of the fake location service's default fix. */
export function getPositionNorth(distanceM: number) {
  return { lat: 46.948 + distanceM / METRES_PER_LAT_DEGREE, lon: 7.4474 };
}
