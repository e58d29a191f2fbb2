import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Divider from '../../components/Divider';
import SwitchRow from '../../components/forms/SwitchRow';
import ScannerView from '../../components/scan/ScannerView';
import Screen from '../../components/Screen';
import CountProgress from '../../components/stockCount/CountProgress';
import CountRow from '../../components/stockCount/CountRow';
import { useCountScope } from '../../hooks/stockCount/useCountScope';
import { useLayout } from '../../hooks/useLayout';
import { useProductLookup } from '../../hooks/useProductLookup';
import { preferenceChanged } from '../../store/preferencesSlice';
import { selectProductById } from '../../store/selectors/products';
import { countOneSheet } from '../../store/stockCountThunks';
import { radius, spacing } from '../../theme';

export default function StockCountScanScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isWide } = useLayout();
  const { scope, warehouseName } = useCountScope();
  const addsSheetPerScan = useSelector(
    state => state.preferences.addsSheetPerScan,
  );
  const [isLookingUp, setIsLookingUp] = useState(false);
  const [scannedId, setScannedId] = useState(null);
  const scannedProduct = useSelector(state =>
    selectProductById(state, scannedId),
  );

  const lookUpCode = useProductLookup(product => {
    setScannedId(product.id);
    if (addsSheetPerScan) {
      dispatch(countOneSheet(scope, product));
    }
  });

  // An unknown code opens a dialog, behind which nothing must be counted.
  async function handleCode(code) {
    setIsLookingUp(true);
    await lookUpCode(code);
    setIsLookingUp(false);
  }

  return (
    <Screen
      title={t('stockCount.scan.title')}
      subtitle={warehouseName}
      headerActions={[
        { icon: 'check', label: t('common.done'), onPress: navigation.goBack },
      ]}
      footerContent={
        <View>
          {scannedProduct && (
            <View style={styles.scannedRow}>
              <CountRow scope={scope} product={scannedProduct} />
              <Divider isInset />
            </View>
          )}
          <SwitchRow
            label={t('stockCount.scan.addsSheet')}
            value={addsSheetPerScan}
            onChange={value =>
              dispatch(preferenceChanged({ key: 'addsSheetPerScan', value }))
            }
          />
          <CountProgress scope={scope} />
        </View>
      }
    >
      <ScannerView
        onCode={handleCode}
        isPaused={isLookingUp}
        style={isWide && styles.insetScanner}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  insetScanner: { margin: spacing.lg, borderRadius: radius.card },
  // CountRow has the same padding as the footer.
  scannedRow: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
