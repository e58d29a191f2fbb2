import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOrderActions } from '../../hooks/orderDetail/useOrderActions';
import { useOrderSheets } from '../../hooks/orderDetail/useOrderSheets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectContactById } from '../../store/selectors/contacts';
import CardList from '../CardList';
import CostScope from '../CostScope';
import OrderLoader from '../orders/OrderLoader';
import Screen from '../Screen';
import CounterSaleBanner from './CounterSaleBanner';
import CreditBanner from './CreditBanner';
import OrderEventRow from './OrderEventRow';
import OrderLineRow from './OrderLineRow';
import OrderSheets from './OrderSheets';
import OrderSummaryCard from './OrderSummaryCard';
import OrderTotals from './OrderTotals';

/** Lists the lines, their totals, and the history, newest first, down to the order's creation. */
function listRows({ lines, events, createdAt, date, memberId }) {
  const creation = {
    id: 'creation',
    type: 'creation',
    lines: [],
    createdAt,
    date,
    memberId,
  };
  return [
    ...lines.map(line => ({ id: line.id, line })),
    { id: 'totals' },
    ...[creation, ...events].reverse().map(event => ({ id: event.id, event })),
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
  const rows = useMemo(() => listRows(order), [order]);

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
      subtitle={t(`orderDetail.${order.kind}.name`)}
      {...actions}
    >
      <CostScope kind={order.kind}>
        <CardList
          header={
            <>
              <OrderSummaryCard
                order={order}
                products={products}
                contact={contact}
              />
              <CounterSaleBanner order={order} />
              <CreditBanner
                order={order}
                contact={contact}
                onApply={sheets.openCredit}
              />
            </>
          }
          records={rows}
          renderRow={renderRow}
          getSectionTitle={row => row.event && t('orderDetail.history')}
          onRefresh={refresh}
        />
      </CostScope>
      <OrderSheets
        order={order}
        products={products}
        contact={contact}
        sheets={sheets}
      />
    </Screen>
  );
}

export default function OrderDetail({ orderId }) {
  return <OrderLoader orderId={orderId} Content={OrderDetailContent} />;
}
