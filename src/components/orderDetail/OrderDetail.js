import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOrderActions } from '../../hooks/orderDetail/useOrderActions';
import { useOrderSheets } from '../../hooks/orderDetail/useOrderSheets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectContactById } from '../../store/selectors/contacts';
import { selectOrderRefunds } from '../../store/selectors/orderDetail';
import { listHistory } from '../../utils/orderEvents';
import { isQuotation } from '../../utils/orders';
import CardList from '../CardList';
import CostScope from '../CostScope';
import OrderLoader from '../orders/OrderLoader';
import FailedWriteBanner from '../queue/FailedWriteBanner';
import Screen from '../Screen';
import CounterSaleBanner from './CounterSaleBanner';
import CreditBanner from './CreditBanner';
import OrderEventRow from './OrderEventRow';
import OrderLineRow from './OrderLineRow';
import OrderSheets from './OrderSheets';
import OrderSummaryCard from './OrderSummaryCard';
import OrderTotals from './OrderTotals';

function listRows(order, refunds) {
  return [
    ...order.lines.map(line => ({ id: line.id, line })),
    { id: 'totals' },
    ...listHistory(order, refunds).map(event => ({ id: event.id, event })),
  ];
}

function OrderDetailContent({ order, products }) {
  const { t } = useTranslation();
  const { refresh } = useSyncStatus();
  const contact = useSelector(state =>
    selectContactById(state, order.contactId),
  );
  const sheets = useOrderSheets(order);
  const actions = useOrderActions({ order, products, contact, sheets });
  const refunds = useSelector(state =>
    selectOrderRefunds(state, order.contactId, order.id),
  );
  const rows = useMemo(() => listRows(order, refunds), [order, refunds]);

  function renderRow({ line, event }) {
    if (line) {
      return (
        <OrderLineRow
          line={line}
          product={products[line.productId]}
          kind={order.kind}
          isConfirmed={order.status === 'confirmed'}
        />
      );
    }
    if (event) {
      return (
        <OrderEventRow
          order={order}
          event={event}
          products={products}
          onPress={sheets.openEvent}
        />
      );
    }
    return <OrderTotals order={order} />;
  }

  return (
    <Screen
      title={order.number ?? t('orders.unnumbered')}
      subtitle={t(
        isQuotation(order)
          ? 'orderDetail.quotation'
          : `orderDetail.${order.kind}.name`,
      )}
      {...actions}
    >
      <CardList
        header={
          <>
            <OrderSummaryCard
              order={order}
              products={products}
              contact={contact}
            />
            <FailedWriteBanner recordId={order.id} />
            <CounterSaleBanner order={order} />
            <CreditBanner
              order={order}
              contact={contact}
              refunds={refunds}
              onApply={sheets.openCredit}
            />
          </>
        }
        records={rows}
        renderRow={renderRow}
        getSectionTitle={row => row.event && t('orderDetail.history')}
        onRefresh={refresh}
      />
      <OrderSheets
        order={order}
        products={products}
        contact={contact}
        sheets={sheets}
      />
    </Screen>
  );
}

function ScopedOrderDetail(orderProps) {
  return (
    <CostScope kind={orderProps.order.kind}>
      <OrderDetailContent {...orderProps} />
    </CostScope>
  );
}

export default function OrderDetail({ orderId }) {
  return <OrderLoader orderId={orderId} Content={ScopedOrderDetail} />;
}
