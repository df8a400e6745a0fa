import axios, { type InternalAxiosRequestConfig } from 'axios';

import { createDeviceSpeciesLookup } from '@/services/device/speciesLookup';
import type { LookupRequest } from '@/services/speciesLookup';

jest.mock('@/services/device/appInfo', () => ({ USER_AGENT: 'Dryas/1.2.3' }));

const BODY = '{"confidence":100}';

/** Runs axios with an adapter that records the request instead of sending it. */
async function recordRequest(request: LookupRequest, signal = new AbortController().signal) {
  let sentConfig: InternalAxiosRequestConfig | undefined;
  axios.defaults.adapter = async (config) => {
    sentConfig = config;
    return { status: 200, statusText: 'OK', data: BODY, headers: {}, config };
  };
  const response = await createDeviceSpeciesLookup().matchName(request, signal);
  return { response, sentConfig };
}

describe('device species lookup', () => {
  test.each([
    [{ name: 'Poa annua & co' }, 'name=Poa+annua+%26+co'],
    [{ name: 'Oenanthe', kingdom: 'Plantae' }, 'name=Oenanthe&kingdom=Plantae'],
  ])('encodes %j in the URL', async (request, expectedQuery) => {
    const { sentConfig } = await recordRequest(request);

    expect(axios.getUri(sentConfig)).toBe(`https://api.gbif.org/v1/species/match?${expectedQuery}`);
  });

  test('names the app in the User-Agent header', async () => {
    const { sentConfig } = await recordRequest({ name: 'Poa' });

    expect(sentConfig?.headers.get('User-Agent')).toBe('Dryas/1.2.3');
  });

  test('passes the abort signal to axios', async () => {
    const { signal } = new AbortController();

    expect((await recordRequest({ name: 'Poa' }, signal)).sentConfig?.signal).toBe(signal);
  });

  test('returns the body unparsed', async () => {
    expect((await recordRequest({ name: 'Poa' })).response).toEqual({ status: 200, body: BODY });
  });
});
