import type { LocationFix } from '@/types/position';

import type { PermissionStatus } from './permission';

export interface LocationPermission {
  status: PermissionStatus;
  isApproximate: boolean;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  isEnabled: () => Promise<boolean>;
  /** Resolves to a function that stops the watch. */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: () => void) => Promise<() => void>;
}
