import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectStockLevel } from '../../store/selectors/stock';
import Banner from '../Banner';
import Card from '../Card';
import CardList from '../CardList';
import NoResults from '../NoResults';
import CountProgress from './CountProgress';
import CountRow from './CountRow';

function RecountNotice({ scope: { productId, warehouseId } }) {
  const { t } = useTranslation();
  const needsRecount = useSelector(
    state => selectStockLevel(state, productId, warehouseId)?.needsRecount,
  );
  return needsRecount ? (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={t('stockCount.recountNotice')}
    />
  ) : null;
}

/** `list` is the result of useCountList. */
export default function CountList({ scope, list }) {
  const { t } = useTranslation();
  const { refresh } = useSyncStatus();
  const { products, stockedIds, query, filterName } = list;

  if (products.length === 0) {
    return <NoResults query={query} onClear={() => list.applyFilter('all')} />;
  }
  return (
    <CardList
      header={
        scope.productId ? (
          <RecountNotice scope={scope} />
        ) : (
          <Card isPadded>
            <CountProgress scope={scope} />
          </Card>
        )
      }
      records={products}
      renderRow={product => <CountRow scope={scope} product={product} />}
      getSectionTitle={product =>
        stockedIds.has(product.id) ? '' : t('stockCount.withoutStock')
      }
      onRefresh={refresh}
      scrollResetKey={JSON.stringify([scope.warehouseId, query, filterName])}
      hasTopPadding={false}
      hasInputs
    />
  );
}
