import type { Permission } from './permission';

export interface PhotoLibrary {
  /** Add-only access. */
  permission: Permission;
  /** Copies a photo or video into the library. `uri` must have a file extension. */
  saveFile: (uri: string) => Promise<void>;
}
