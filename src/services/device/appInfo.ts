import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

const APP_ID = Constants.expoConfig?.ios?.bundleIdentifier ?? 'unknown';

/** GBIF, OpenStreetMap and swisstopo ask for a stable User-Agent that names the app. */
export const USER_AGENT = `Dryas/${APP_VERSION} (${APP_ID})`;
