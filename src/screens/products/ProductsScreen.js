import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import FirstLoadGate from '../../components/FirstLoadGate';
import OptionSheet from '../../components/forms/OptionSheet';
import ProductDetail from '../../components/products/ProductDetail';
import ProductFilterBar from '../../components/products/ProductFilterBar';
import ProductListEmptyState from '../../components/products/ProductListEmptyState';
import ProductRow from '../../components/products/ProductRow';
import ScanButton from '../../components/scan/ScanButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SplitView from '../../components/SplitView';
import { useCodeScan } from '../../hooks/useCodeScan';
import { useListSelection } from '../../hooks/useListSelection';
import { useParamHandler } from '../../hooks/useParamHandler';
import { usePermissions } from '../../hooks/usePermissions';
import { useProductLookup } from '../../hooks/useProductLookup';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectListedProducts } from '../../store/selectors/productList';
import {
  selectProductById,
  selectProductCount,
} from '../../store/selectors/products';
import {
  DEFAULT_PRODUCT_FILTERS,
  PRODUCT_SORT_ORDERS,
} from '../../utils/productFilters';
import { MAX_LINE_COUNT } from '../../utils/validation';

export default function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { canManagePurchases } = usePermissions();
  const { refresh } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_PRODUCT_FILTERS);
  const [sortOrder, setSortOrder] = useState('name');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  const hasProducts = useSelector(state => selectProductCount(state) > 0);
  const listedProducts = useSelector(state =>
    selectListedProducts(state, filters, sortOrder),
  );
  const products = useProductSearch(listedProducts, query);
  const filterKey = JSON.stringify([query, filters, sortOrder]);
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: products,
    filterKey,
    selectRecordById: selectProductById,
    routeName: 'ProductDetail',
    paramName: 'productId',
  });
  const lookUpCode = useProductLookup(
    product => navigation.navigate('ProductDetail', { productId: product.id }),
    { acceptsArchived: true },
  );
  const openScanner = useCodeScan(lookUpCode);

  useParamHandler('filter', scope => {
    setQuery('');
    setFilters({ ...DEFAULT_PRODUCT_FILTERS, scope });
  });

  const reorderProducts =
    filters.scope === 'lowStock' && canManagePurchases
      ? products.slice(0, MAX_LINE_COUNT)
      : [];

  function startPurchaseOrder() {
    navigation.navigate('OrderForm', {
      kind: 'purchase',
      lines: reorderProducts.map(product => ({ productId: product.id })),
    });
  }

  const list = (
    <Screen
      title={t('products.title')}
      headerActions={[
        products.length > 0 && {
          icon: 'printer-outline',
          label: t('products.actions.labels'),
          onPress: () =>
            navigation.navigate('Labels', {
              productIds: products.map(product => product.id),
            }),
        },
        hasProducts && {
          icon: 'sort-variant',
          label: t('products.sort.title'),
          onPress: () => setIsSortSheetVisible(true),
        },
      ]}
      headerContent={
        hasProducts && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('products.searchPlaceholder')}
            trailing={<ScanButton onPress={openScanner} />}
          />
        )
      }
      primaryAction={
        hasProducts &&
        reorderProducts.length === 0 && {
          label: t('products.add'),
          onPress: () => navigation.navigate('ProductForm'),
        }
      }
      footerButtons={[
        reorderProducts.length > 0 && {
          icon: 'cart-plus',
          label: t('products.reorder', { count: reorderProducts.length }),
          onPress: startPurchaseOrder,
        },
      ]}
    >
      <FirstLoadGate>
        {hasProducts && (
          <ProductFilterBar filters={filters} onChange={setFilters} />
        )}
        {products.length > 0 ? (
          <CardList
            records={products}
            renderRow={product => (
              <ProductRow
                product={product}
                isSelected={product.id === highlightedId}
                onPress={openRecord}
              />
            )}
            onRefresh={refresh}
            scrollResetKey={filterKey}
            hasTopPadding={false}
          />
        ) : (
          <ProductListEmptyState
            hasProducts={hasProducts}
            query={query}
            filters={filters}
            onClearQuery={() => setQuery('')}
            onClearFilters={() => setFilters(DEFAULT_PRODUCT_FILTERS)}
          />
        )}
      </FirstLoadGate>
      <OptionSheet
        isVisible={isSortSheetVisible}
        title={t('products.sort.title')}
        options={PRODUCT_SORT_ORDERS.map(value => ({
          value,
          label: t(`products.sort.${value}`),
        }))}
        value={sortOrder}
        onSelect={setSortOrder}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Screen>
  );

  return (
    <SplitView
      list={list}
      detail={detailId && <ProductDetail key={detailId} productId={detailId} />}
      isListOnly={!hasProducts}
    />
  );
}
