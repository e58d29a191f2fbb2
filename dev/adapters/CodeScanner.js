import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import CameraControls from './CameraControls';
import CameraScene from './CameraScene';
import { previewCamera, useCameraState } from './previewCamera';

const FRAME_INTERVAL_MS = 100;

export default function CodeScanner({
  isActive,
  isTorchOn,
  onCodesScanned,
  onError,
  style,
}) {
  const { code, error } = useCameraState();
  const reportCode = useEffectEvent(() => {
    onCodesScanned([code]);
    previewCamera.markCodeReported();
  });
  const reportError = useEffectEvent(() => onError(error));

  useEffect(() => {
    if (!isActive || code === null) {
      return undefined;
    }
    reportCode();
    const intervalId = setInterval(() => reportCode(), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, code]);

  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);

  return (
    <View style={style}>
      <CameraScene isTorchOn={isTorchOn} />
      <CameraControls />
    </View>
  );
}
