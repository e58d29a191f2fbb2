import { useCallback, useEffect, useState } from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

// useCameraDevice returns undefined both while it loads and when there is no camera.
function useBackCamera() {
  const [camera, setCamera] = useState({ isMissing: false, hasTorch: false });
  useEffect(() => {
    getDefaultCameraDevice('back')
      .catch(() => undefined)
      .then(device =>
        setCamera({ isMissing: !device, hasTorch: Boolean(device?.hasTorch) }),
      );
  }, []);
  return camera;
}

/**
 * useCameraPermission reads the permission again when the app returns to the foreground.
 *
 * @returns {import('../hooks/useAdapters').CameraAccess}
 */
export function useCameraAccess() {
  const { isMissing, hasTorch } = useBackCamera();
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  // Android still reports 'not-determined' after the first refusal.
  const [hasRequested, setHasRequested] = useState(false);

  const requestAccess = useCallback(async () => {
    await requestPermission();
    setHasRequested(true);
  }, [requestPermission]);

  function getStatus() {
    if (isMissing) {
      return 'unavailable';
    }
    if (hasPermission) {
      return 'granted';
    }
    return canRequestPermission && !hasRequested ? 'undetermined' : 'denied';
  }

  return { status: getStatus(), hasTorch, requestAccess };
}
