import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useProductActions } from '../../hooks/products/useProductActions';
import { usePagedHistory } from '../../hooks/usePagedHistory';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectProductById } from '../../store/selectors/products';
import { selectProductMovements } from '../../store/selectors/stock';
import { omitTransferIns } from '../../utils/movementKinds';
import Banner from '../Banner';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import FirstLoadGate from '../FirstLoadGate';
import Screen from '../Screen';
import MovementDetail from '../stock/MovementDetail';
import MovementRow from '../stock/MovementRow';
import TabStrip from '../TabStrip';
import ProductAttributes from './ProductAttributes';
import ProductSummaryCard from './ProductSummaryCard';
import WarehouseStockCard from './WarehouseStockCard';

function ProductDetailContent({ product }) {
  const { t } = useTranslation();
  const { refresh } = useSyncStatus();
  const actions = useProductActions(product);
  const [activeTab, setActiveTab] = useState('movements');
  const [selectedMovement, setSelectedMovement] = useState(null);
  const isMovementsTab = activeTab === 'movements';

  const cachedRecords = useSelector(state =>
    selectProductMovements(state, product.id),
  );
  const history = usePagedHistory({
    resource: 'movements',
    filters: { productId: product.id },
    cachedRecords,
  });
  const movements = useMemo(
    () => omitTransferIns(history.records),
    [history.records],
  );

  const noMovements = (
    <EmptyState
      isCompact
      icon="swap-vertical"
      title={t('products.noMovements.title')}
      message={t('products.noMovements.message')}
    />
  );

  return (
    <Screen title={product.name} subtitle={product.sku} {...actions}>
      <CardList
        header={
          <>
            {product.archived && (
              <Banner
                tone="warning"
                icon="archive-outline"
                message={t('products.archivedNotice')}
              />
            )}
            <ProductSummaryCard product={product} />
            <WarehouseStockCard product={product} />
          </>
        }
        cardHeader={
          <TabStrip
            tabs={[
              { key: 'movements', label: t('products.movements') },
              { key: 'details', label: t('common.details') },
            ]}
            activeKey={activeTab}
            onChange={setActiveTab}
          />
        }
        records={isMovementsTab ? movements : []}
        renderRow={movement => (
          <MovementRow movement={movement} onPress={setSelectedMovement} />
        )}
        emptyContent={
          isMovementsTab ? noMovements : <ProductAttributes product={product} />
        }
        paging={isMovementsTab ? history : undefined}
        onRefresh={refresh}
      />
      {selectedMovement && (
        <MovementDetail
          movement={selectedMovement}
          onClose={() => setSelectedMovement(null)}
        />
      )}
    </Screen>
  );
}

export default function ProductDetail({ productId }) {
  const { t } = useTranslation();
  const product = useSelector(state => selectProductById(state, productId));

  if (product) {
    return <ProductDetailContent product={product} />;
  }
  return (
    <Screen title={t('products.product')}>
      <FirstLoadGate>
        <EmptyState
          icon="help"
          title={t('products.missing.title')}
          message={t('products.missing.message')}
        />
      </FirstLoadGate>
    </Screen>
  );
}
