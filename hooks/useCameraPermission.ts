import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraPermission } from '@/types/inputs';

type CameraAccess = {
  /** Null until the system has answered. */
  permission: CameraPermission | 'unavailable' | null;
  requestPermission: () => void;
};

/** The camera permission, read again whenever the user comes back, as from Settings. */
export function useCameraPermission(): CameraAccess {
  const { camera, subscribeToAppFocus } = useServices();
  const [permission, setPermission] = useState<CameraAccess['permission']>(null);

  useEffect(() => {
    function refreshPermission(): void {
      camera.getPermission().then(setPermission, () => setPermission('unavailable'));
    }
    refreshPermission();
    return subscribeToAppFocus(refreshPermission);
  }, [camera, subscribeToAppFocus]);

  function requestPermission(): void {
    camera.requestPermission().then(setPermission, () => setPermission('unavailable'));
  }

  return { permission, requestPermission };
}
