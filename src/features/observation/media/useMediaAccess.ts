import { usePermissionStatus } from '@/services/usePermissionStatus';
import { useServices } from '@/services/useServices';

export interface MediaAccess {
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
}

export function useMediaAccess(): MediaAccess {
  const { camera, mediaPicker } = useServices();
  return {
    isCameraDenied: usePermissionStatus(camera.permission) === 'denied',
    isLibraryDenied: usePermissionStatus(mediaPicker.permission) === 'denied',
  };
}
