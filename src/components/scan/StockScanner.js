import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { useSavedScans } from '../../hooks/scan/useSavedScans';
import { useScreenResult } from '../../hooks/useScreenResult';
import { selectProductByCode } from '../../store/selectors/products';
import { radius, sizes, spacing } from '../../theme';
import Button from '../Button';
import ProductPickerSheet from '../forms/ProductPickerSheet';
import MovementReversalSheet from '../stock/MovementReversalSheet';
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
  const [unknownCode, setUnknownCode] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [reversalTarget, setReversalTarget] = useState(null);
  const savedScans = useSavedScans();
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

  function finishScan(payload) {
    savedScans.addScan({ product, payload });
    closePanel();
  }

  function finishReversal() {
    savedScans.removeLastScan();
    setReversalTarget(null);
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
          onSaved={finishScan}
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
        isPaused={Boolean(panel || reversalTarget) || isPickerVisible}
        successMessage={savedScans.summary}
        footer={
          savedScans.reversibleMovement && (
            <Button
              icon="undo-variant"
              label={t('scan.undo')}
              onPress={() => setReversalTarget(savedScans.reversibleMovement)}
              style={styles.undoButton}
            />
          )
        }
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
      {reversalTarget && (
        <MovementReversalSheet
          movement={reversalTarget}
          onReversed={finishReversal}
          onClose={() => setReversalTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  undoButton: { alignSelf: 'center', minHeight: sizes.touchTarget },
  chooseButton: { minHeight: sizes.touchTarget, borderRadius: radius.field },
});
