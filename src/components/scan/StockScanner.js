import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useScreenResult } from '../../hooks/useScreenResult';
import { selectProductByCode } from '../../store/selectors/products';
import { radius, sizes, spacing } from '../../theme';
import { getSignedQty } from '../../utils/stockEntry';
import Button from '../Button';
import ProductPickerSheet from '../forms/ProductPickerSheet';
import SyncBanner from '../SyncBanner';
import ArchivedProductPanel from './ArchivedProductPanel';
import FullScreenScanner from './FullScreenScanner';
import ScanTypeSwitch from './ScanTypeSwitch';
import StockEntryPanel from './StockEntryPanel';
import UnknownCodePanel from './UnknownCodePanel';

/** Scans one product after another in or out. `product` is the one being entered, if any. */
export default function StockScanner({ type, product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { formatQty } = useFormat();
  const [unknownCode, setUnknownCode] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [savedEntries, setSavedEntries] = useState([]);
  const resultKey = useScreenResult(showProduct);

  function showProduct(productId) {
    setUnknownCode(null);
    navigation.setParams({ productId });
  }

  function closePanel() {
    showProduct(undefined);
  }

  function lookUpCode(code) {
    const match = selectProductByCode(store.getState(), code);
    if (match) {
      showProduct(match.id);
    } else {
      setUnknownCode(code);
    }
  }

  function recordSavedEntry(payload) {
    setSavedEntries([...savedEntries, { product, qty: getSignedQty(payload) }]);
    closePanel();
  }

  function describeSavedEntries() {
    const lastEntry = savedEntries[savedEntries.length - 1];
    return t('scan.savedCount', {
      savedCount: savedEntries.length,
      qty: formatQty(lastEntry.qty, lastEntry.product.unit, { isSigned: true }),
      name: lastEntry.product.name,
    });
  }

  function renderPanel() {
    if (product?.archived) {
      return <ArchivedProductPanel product={product} onClose={closePanel} />;
    }
    if (product) {
      return (
        <StockEntryPanel
          key={product.id}
          type={type}
          product={product}
          onSaved={recordSavedEntry}
          onClose={closePanel}
        />
      );
    }
    return (
      unknownCode && (
        <UnknownCodePanel
          code={unknownCode}
          onCreate={() =>
            navigation.push('ProductForm', { barcode: unknownCode, resultKey })
          }
          onClose={closePanel}
        />
      )
    );
  }

  const panel = renderPanel();
  return (
    <>
      <FullScreenScanner
        heading={
          <ScanTypeSwitch
            value={type}
            onChange={value => navigation.setParams({ type: value })}
          />
        }
        banner={<SyncBanner style={styles.banner} />}
        onCode={lookUpCode}
        isPaused={Boolean(panel) || isPickerVisible}
        successMessage={savedEntries.length > 0 && describeSavedEntries()}
        fieldAction={
          <Button
            icon="magnify"
            label={t('scan.choose')}
            accessibilityLabel={t('forms.product.title')}
            onPress={() => setIsPickerVisible(true)}
            style={styles.chooseButton}
          />
        }
        panel={panel}
      />
      <ProductPickerSheet
        isVisible={isPickerVisible}
        onSelect={({ id }) => showProduct(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  chooseButton: { minHeight: sizes.touchTarget, borderRadius: radius.field },
});
