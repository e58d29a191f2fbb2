import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import FirstLoadGate from '../../components/FirstLoadGate';
import StockEntryForm from '../../components/scan/StockEntryForm';
import StockScanner from '../../components/scan/StockScanner';
import Screen from '../../components/Screen';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectProductById } from '../../store/selectors/products';

/**
 * The scanned product and the type are kept in the route's params, which a queued write
 * stores. Editing a failed scan therefore opens the form of its product, without the camera.
 */
export default function ScanScreen({ route }) {
  const { t } = useTranslation();
  const { type, productId } = route.params;
  const { isFirstLoad } = useSyncStatus();
  const [isOpenedForProduct] = useState(Boolean(productId));
  const product = useSelector(state => selectProductById(state, productId));

  // Every code would be reported as unknown before the products have loaded.
  if (isFirstLoad) {
    return (
      <Screen title={t(`scan.${type}.scan`)}>
        <FirstLoadGate />
      </Screen>
    );
  }
  return isOpenedForProduct && product ? (
    <StockEntryForm type={type} product={product} />
  ) : (
    <StockScanner type={type} product={product} />
  );
}
