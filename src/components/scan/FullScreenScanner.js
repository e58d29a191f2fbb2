import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, useColors } from '../../theme';
import IconButton from '../IconButton';
import KeyboardInsetView from '../KeyboardInsetView';
import ScannerView from './ScannerView';

/** A ScannerView as a whole screen, with a close button and `heading` at the top. */
export default function FullScreenScanner({ heading, ...scannerProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <KeyboardInsetView
      style={[styles.screen, { backgroundColor: colors.camera }]}
    >
      <ScannerView
        {...scannerProps}
        header={
          <>
            <IconButton
              icon="close"
              tone="onBrand"
              label={t('scan.close')}
              onPress={navigation.goBack}
              style={[styles.close, { backgroundColor: colors.cameraScrim }]}
            />
            <View style={styles.heading}>{heading}</View>
          </>
        }
        bottomInset={insets.bottom}
        style={{ paddingTop: insets.top }}
      />
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { borderRadius: sizes.touchTarget / 2 },
  heading: { flex: 1, alignItems: 'center' },
});
