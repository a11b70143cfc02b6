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
    function updatePermission(newPermission: CameraPermission): void {
      // Android can prompt again after one refusal, but the refusal stays on screen until access is granted.
      setPermission((current) =>
        current === 'denied' && newPermission !== 'granted' ? current : newPermission,
      );
    }
    function refreshPermission(): void {
      camera.getPermission().then(updatePermission, () => setPermission('unavailable'));
    }
    refreshPermission();
    return subscribeToAppFocus(refreshPermission);
  }, [camera, subscribeToAppFocus]);

  function requestPermission(): void {
    camera.requestPermission().then(setPermission, () => setPermission('unavailable'));
  }

  return { permission, requestPermission };
}
