import { useCallback, useEffect, useState } from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

// useCameraDevice returns undefined both while it loads and when there is no camera.
function useIsCameraMissing() {
  const [isCameraMissing, setIsCameraMissing] = useState(false);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => setIsCameraMissing(!device),
      () => setIsCameraMissing(true),
    );
  }, []);
  return isCameraMissing;
}

/**
 * useCameraPermission reads the permission again when the app returns to the foreground.
 *
 * @returns {import('../hooks/useAdapters').CameraAccess}
 */
export function useCameraAccess() {
  const isCameraMissing = useIsCameraMissing();
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  // Android still reports 'not-determined' after the first refusal.
  const [hasRequested, setHasRequested] = useState(false);

  const requestAccess = useCallback(async () => {
    await requestPermission();
    setHasRequested(true);
  }, [requestPermission]);

  function getStatus() {
    if (isCameraMissing) {
      return 'unavailable';
    }
    if (hasPermission) {
      return 'granted';
    }
    return canRequestPermission && !hasRequested ? 'undetermined' : 'denied';
  }

  return { status: getStatus(), requestAccess };
}
