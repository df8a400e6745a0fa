export interface LookupRequest {
  name: string;
  /** Distinguishes homonyms. */
  kingdom?: string | undefined;
}

export interface LookupResponse {
  status: number;
  body: string;
}

/** GBIF's species match endpoint. */
export interface SpeciesLookup {
  /** Resolves for every HTTP status. Rejects when no response arrives or `signal` aborts. */
  matchName: (request: LookupRequest, signal: AbortSignal) => Promise<LookupResponse>;
}
