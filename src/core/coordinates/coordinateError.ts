export type CoordinateError =
  | 'empty'
  | 'unreadable'
  /** One coordinate where a pair is required. */
  | 'incomplete'
  /** The text can be read as two different positions. */
  | 'ambiguous'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'eastingRange'
  | 'northingRange'
  /** Minutes or seconds of 60 or more. */
  | 'minutesRange'
  /** A hemisphere letter that contradicts the axis or the sign. */
  | 'hemisphere';

export interface CoordinateFailure {
  ok: false;
  error: CoordinateError;
}

export function createFailure(error: CoordinateError): CoordinateFailure {
  return { ok: false, error };
}
