export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}
