import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Vibration, View } from 'react-native';
import { useStore } from 'react-redux';

import { useCodeDebounce } from '../../hooks/scan/useCodeDebounce';
import { useAdapters } from '../../hooks/useAdapters';
import { preloadCodeIndexes } from '../../store/selectors/products';
import { sizes, spacing, useColors } from '../../theme';
import IconButton from '../IconButton';
import CameraNotice from './CameraNotice';
import ManualCodeField from './ManualCodeField';
import ScannerCaption from './ScannerCaption';
import Viewfinder from './Viewfinder';

const VIBRATION_DURATION_MS = 60;

/**
 * Fills its parent and calls onCode(code) once per scan, except while `isPaused`.
 * `header` is placed beside the torch and above `banner`, `successMessage` below the
 * viewfinder, `footer` above the manual field and `fieldAction` beside it. `panel` replaces
 * those three.
 */
export default function ScannerView({
  onCode,
  isPaused = false,
  header,
  banner,
  successMessage,
  footer,
  fieldAction,
  panel,
  bottomInset = 0,
  style,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useStore();
  const { useCameraAccess, CodeScanner } = useAdapters().camera;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => preloadCodeIndexes(store.getState()), [store]);

  const isListening = isFocused && !isPaused;
  const { handleFrame, handleTypedCode } = useCodeDebounce(code => {
    Vibration.vibrate(VIBRATION_DURATION_MS);
    onCode(code);
  }, isListening);

  const status =
    hasFailed && access.status === 'granted' ? 'failed' : access.status;
  const hasCamera = status === 'granted';
  const resolutionsByStatus = {
    undetermined: access.requestAccess,
    denied: () => Linking.openSettings(),
    failed: () => setHasFailed(false),
  };
  const successCaption = Boolean(successMessage) && (
    <ScannerCaption isSuccess message={successMessage} />
  );

  return (
    <View style={[styles.container, { backgroundColor: colors.camera }, style]}>
      {hasCamera && (
        <CodeScanner
          isActive={isFocused}
          isTorchOn={isTorchOn}
          onCodesScanned={handleFrame}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.topBar, !header && styles.floatingTopBar]}>
        {header}
        <View style={styles.torch}>
          {hasCamera && access.hasTorch && (
            <IconButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              tone="onBrand"
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={[styles.torch, { backgroundColor: colors.cameraScrim }]}
            />
          )}
        </View>
      </View>
      {banner}
      <View style={styles.fill}>
        {hasCamera ? (
          <Viewfinder isLocked={isPaused}>
            {successCaption ||
              (!isPaused && <ScannerCaption message={t('scan.hint')} />)}
          </Viewfinder>
        ) : (
          <CameraNotice status={status} onResolve={resolutionsByStatus[status]}>
            {successCaption}
          </CameraNotice>
        )}
      </View>
      {!panel && footer}
      {panel || (
        <View style={[styles.fieldRow, { marginBottom: bottomInset }]}>
          <ManualCodeField
            isListening={isListening}
            onCode={handleTypedCode}
            style={styles.fill}
          />
          {fieldAction}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  floatingTopBar: { position: 'absolute', top: 0, right: 0, zIndex: 1 },
  torch: { width: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
  fieldRow: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    padding: spacing.md,
  },
});
