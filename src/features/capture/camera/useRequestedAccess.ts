import { useEffect, useState } from 'react';

import type { Permission } from '@/services/permission';
import { usePermissionStatus } from '@/services/usePermissionStatus';

type Access = 'pending' | 'granted' | 'denied';

/** Prompts once, as soon as `isEnabled` is true. */
export function useRequestedAccess(permission: Permission, isEnabled: boolean): Access {
  const [hasRequested, setHasRequested] = useState(false);
  const status = usePermissionStatus(permission, hasRequested);

  useEffect(() => {
    if (!isEnabled || hasRequested) return;
    // A failed prompt leaves the status as it was, and that is read either way.
    void Promise.allSettled([permission.requestAccess()]).then(() => setHasRequested(true));
  }, [hasRequested, isEnabled, permission]);

  if (status === null) return 'pending';
  return status === 'granted' ? 'granted' : 'denied';
}
