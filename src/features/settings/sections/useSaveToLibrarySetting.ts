import { useState } from 'react';

import { useChangeSettings } from '@/components/useChangeSettings';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { usePermissionStatus } from '@/services/usePermissionStatus';
import { useServices } from '@/services/useServices';
import { useSettings } from '@/stores/settingsStore';

interface SaveToLibrarySetting {
  /** Switching on takes effect only when the permission is granted. */
  setSaveToLibrary: (isOn: boolean) => void;
  /** The permission was refused on switching on, or revoked afterwards. */
  isBlocked: boolean;
}

export function useSaveToLibrarySetting(): SaveToLibrarySetting {
  const { permission } = useServices().photoLibrary;
  const { saveToLibrary } = useSettings();
  const changeSettings = useChangeSettings();
  const { showSaveError } = useSaveFeedback();
  const [wasRefused, setWasRefused] = useState(false);
  const needsPermission = saveToLibrary || wasRefused;
  const status = usePermissionStatus(permission, needsPermission);

  async function enableSetting(): Promise<void> {
    const isGranted = (await permission.requestAccess()) === 'granted';
    setWasRefused(!isGranted);
    if (isGranted) changeSettings({ saveToLibrary: true });
  }

  function setSaveToLibrary(isOn: boolean): void {
    if (isOn) enableSetting().catch(showSaveError);
    else changeSettings({ saveToLibrary: false });
  }

  return { setSaveToLibrary, isBlocked: needsPermission && status === 'denied' };
}
