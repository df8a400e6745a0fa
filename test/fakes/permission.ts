import type { PermissionStatus } from '@/services/permission';

/** Set `status` for the current state, and `promptResult` for the user's choice in the prompt. */
export function createFakePermission() {
  const permission = {
    status: 'granted' as PermissionStatus,
    promptResult: 'granted' as PermissionStatus,
    getStatus: async () => permission.status,
    requestAccess: async () => {
      if (permission.status === 'undetermined') permission.status = permission.promptResult;
      return permission.status;
    },
  };
  return permission;
}
