import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useCodeScan } from '../../hooks/useCodeScan';
import { useFormat } from '../../hooks/useFormat';
import { useProductLookup } from '../../hooks/useProductLookup';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useScreenResult } from '../../hooks/useScreenResult';
import {
  selectActiveProducts,
  selectProductById,
} from '../../store/selectors/products';
import { selectOnHandQty } from '../../store/selectors/stock';
import { joinDetails } from '../../utils/text';
import { showToast } from '../../utils/toast';
import BottomSheet from '../BottomSheet';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import ScanButton from '../scan/ScanButton';
import PickerList from './PickerList';

const ProductOption = memo(({ product, warehouseId, onPress }) => {
  const { formatSize, formatThickness } = useFormat();
  const qty = useSelector(state =>
    selectOnHandQty(state, product.id, warehouseId),
  );
  const dimensions = joinDetails([
    formatThickness(product.thicknessMm),
    formatSize(product),
  ]);
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={`${dimensions}\n${product.sku}`}
      trailing={<QuantityText qty={qty} unit={product.unit} />}
      onPress={() => onPress(product)}
    />
  );
});

function ProductPickerList({
  warehouseId,
  filterProduct,
  filterHint,
  onSelect,
  onAdd,
  onScan,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useProductSearch(useSelector(selectActiveProducts), query);
  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      searchPlaceholder={t('forms.product.search')}
      searchTrailing={<ScanButton onPress={onScan} />}
      hint={filterHint}
      addButton={
        onAdd && {
          label: t('forms.product.add'),
          onPress: () => onAdd(query.trim()),
        }
      }
      emptyMessage={t('forms.product.empty')}
      data={matches.filter(filterProduct)}
      keyExtractor={product => product.id}
      onSelect={onSelect}
      renderItem={({ item }) => (
        <ProductOption
          product={item}
          warehouseId={warehouseId}
          onPress={onSelect}
        />
      )}
    />
  );
}

/**
 * Choose, scan or add a product. Calls onClose, then onSelect(product). Rows show the stock
 * in `warehouseId`, or in all warehouses. Keep it mounted while closed: it receives the new product.
 * `filterHint` tells the user which products `filterProduct` accepts.
 */
export default function ProductPickerSheet({
  warehouseId,
  filterProduct = () => true,
  filterHint,
  canAdd = true,
  onSelect,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const resultKey = useScreenResult(productId => {
    const product = selectProductById(store.getState(), productId);
    if (filterProduct(product)) {
      onSelect(product);
    } else {
      showToast({ tone: 'info', message: t('forms.product.notSelectable') });
    }
  });
  const lookUpCode = useProductLookup(selectScannedProduct, { canAdd });
  const openScanner = useCodeScan(lookUpCode);

  function selectScannedProduct(product) {
    if (filterProduct(product)) {
      onSelect(product);
    } else {
      const message = t('scan.notSelectable', {
        name: product.name,
        reason: filterHint,
      });
      showToast({ tone: 'warning', message });
    }
  }

  function selectProduct(product) {
    sheetProps.onClose();
    onSelect(product);
  }

  // Left open, the sheet would remount its list for one render when the scanner returns, and
  // an enclosing FlashList would wait forever for that list's first layout.
  function scanProduct() {
    sheetProps.onClose();
    openScanner();
  }

  function addProduct(name) {
    sheetProps.onClose();
    navigation.push('ProductForm', { name, resultKey });
  }

  return (
    <BottomSheet
      title={t('forms.product.title')}
      isTall
      isPadded={false}
      isScrollable={false}
      {...sheetProps}
    >
      <ProductPickerList
        warehouseId={warehouseId}
        filterProduct={filterProduct}
        filterHint={filterHint}
        onSelect={selectProduct}
        onAdd={canAdd && addProduct}
        onScan={scanProduct}
      />
    </BottomSheet>
  );
}
