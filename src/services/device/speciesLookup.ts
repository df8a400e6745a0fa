import axios from 'axios';

import type { SpeciesLookup } from '../speciesLookup';
import { USER_AGENT } from './appInfo';

const MATCH_URL = 'https://api.gbif.org/v1/species/match';

export function createDeviceSpeciesLookup(): SpeciesLookup {
  return {
    matchName: async ({ name, kingdom }, signal) => {
      // The caller times out through `signal`: on Android, axios reports its own `timeout` as
      // ERR_NETWORK, which is indistinguishable from being offline.
      const response = await axios.get<string>(MATCH_URL, {
        params: { name, kingdom },
        headers: { 'User-Agent': USER_AGENT },
        responseType: 'text',
        validateStatus: () => true,
        withCredentials: false,
        signal,
      });
      return { status: response.status, body: response.data };
    },
  };
}
