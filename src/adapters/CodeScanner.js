import { useState, useSyncExternalStore } from 'react';
import { AppState, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array identity would recreate the scanner output and reconfigure the session.
const BARCODE_FORMATS = [
  'ean-8',
  'ean-13',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'qr-code',
];

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState === 'active';
}

/** @param {import('../hooks/useAdapters').CodeScannerProps} props */
export default function CodeScanner({
  isActive,
  isTorchOn,
  onCodesScanned,
  onError,
  style,
}) {
  const device = useCameraDevice('back');
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground,
  );
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  const isCameraActive = isActive && isInForeground;

  // Stopping the session rejects a pending torch change, which is not a camera failure.
  function reportError(error) {
    if (isCameraActive) {
      onError(error);
    }
  }

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const codes = barcodes.map(barcode => barcode.rawValue).filter(Boolean);
      if (codes.length > 0) {
        onCodesScanned(codes);
      }
    },
    onError: reportError,
  });

  if (!device) {
    return <View style={style} />;
  }

  // Setting any torchMode fails without a torch and, on Android, without a running session.
  const canSetTorch = device.hasTorch && isCameraActive && isSessionRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      isActive={isCameraActive}
      outputs={[scannerOutput]}
      // Without it, iOS mutes the vibration that confirms a scan.
      allowHapticsAndSystemSoundsPlayback
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={reportError}
    />
  );
}
