export interface TileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface TileResponse {
  status: number;
  headers: Pick<Headers, 'get'>;
  bytes: Uint8Array;
}

export interface TileSource {
  /** One HTTP GET. Resolves for every status; rejects on a network failure or when aborted. */
  fetchTile: (request: TileRequest) => Promise<TileResponse>;
}
