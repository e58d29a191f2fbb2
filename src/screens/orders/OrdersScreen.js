import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardList from '../../components/CardList';
import CostScope from '../../components/CostScope';
import FirstLoadGate from '../../components/FirstLoadGate';
import OrderDetail from '../../components/orderDetail/OrderDetail';
import OrderListEmptyState from '../../components/orders/OrderListEmptyState';
import OrderRow from '../../components/orders/OrderRow';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SplitView from '../../components/SplitView';
import TabStrip from '../../components/TabStrip';
import { useOrderList } from '../../hooks/orders/useOrderList';
import { useBalanceMask, useCostMask } from '../../hooks/useCostMask';
import { useListSelection } from '../../hooks/useListSelection';
import { useParamHandler } from '../../hooks/useParamHandler';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectOrderById } from '../../store/selectors/orders';

const LABEL_KEYS_BY_SCOPE = {
  all: 'common.all',
  draft: 'orders.status.draft',
  confirmed: 'orders.status.confirmed',
  unpaid: 'orders.unpaid',
  completed: 'orders.status.completed',
  cancelled: 'orders.status.cancelled',
};

/** The Sales and Purchases tabs. params.status selects a scope. */
export default function OrdersScreen({ navigation, route }) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { toggleAction } = useCostMask();
  const balanceMask = useBalanceMask();
  const isSale = kind === 'sale';
  const isPaymentHidden = isSale && balanceMask.areBalancesMasked;
  const { refresh } = useSyncStatus();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState('all');
  const paging = useOrderList({ kind, scope, query });
  const orders = paging.records;
  const filterKey = JSON.stringify([query, scope]);
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: orders,
    filterKey,
    selectRecordById: selectOrderById,
    routeName: 'OrderDetail',
    paramName: 'orderId',
    // The detail pane shows what its customer owes.
    isFirstSelected: !isPaymentHidden,
  });

  useParamHandler('status', status => {
    setQuery('');
    setScope(status);
  });

  const hasControls = orders.length > 0 || query !== '' || scope !== 'all';
  const addOrder = () => navigation.navigate('OrderForm', { kind });

  // The detail pane has its own toggle.
  const hasCostToggle = !isSale && hasControls && !highlightedId;

  const list = (
    <Screen
      title={t(`orders.${kind}.title`)}
      headerActions={[
        hasCostToggle && toggleAction,
        isSale && hasControls && balanceMask.toggleAction,
      ]}
      headerContent={
        hasControls && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t(`orders.${kind}.searchPlaceholder`)}
          />
        )
      }
      primaryAction={
        hasControls && { label: t(`orders.${kind}.add`), onPress: addOrder }
      }
    >
      <FirstLoadGate>
        {hasControls && (
          <TabStrip
            tabs={Object.entries(LABEL_KEYS_BY_SCOPE).map(
              ([key, labelKey]) => ({ key, label: t(labelKey) }),
            )}
            activeKey={scope}
            onChange={setScope}
          />
        )}
        {orders.length > 0 ? (
          <CardList
            records={orders}
            renderRow={order => (
              <OrderRow
                order={order}
                isPaymentHidden={isPaymentHidden}
                isSelected={order.id === highlightedId}
                onPress={openRecord}
              />
            )}
            paging={paging}
            onRefresh={refresh}
            scrollResetKey={filterKey}
          />
        ) : (
          <OrderListEmptyState
            kind={kind}
            scope={scope}
            query={query}
            paging={paging}
            onAdd={addOrder}
            onClearQuery={() => setQuery('')}
            onClearScope={() => setScope('all')}
          />
        )}
      </FirstLoadGate>
    </Screen>
  );

  return (
    <SplitView
      list={<CostScope kind={kind}>{list}</CostScope>}
      detail={detailId && <OrderDetail key={detailId} orderId={detailId} />}
      isListOnly={!hasControls}
    />
  );
}
