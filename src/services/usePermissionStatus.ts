import { useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from './permission';
import { useIsForeground } from './useIsForeground';

/** Null until read. Reads again when the app returns, for example from the system settings. */
export function usePermissionStatus(
  permission: Pick<Permission, 'getStatus'>,
  isEnabled = true,
): PermissionStatus | null {
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isEnabled && isForeground)
      permission.getStatus().then(setStatus, () => setStatus('undetermined'));
  }, [isEnabled, isForeground, permission]);

  return status;
}
