import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useLayout } from '../../hooks/useLayout';
import { selectLineTotals } from '../../store/selectors/orders';
import { selectProductById } from '../../store/selectors/products';
import { selectContactName } from '../../store/selectors/recordNames';
import { selectWarehouseById } from '../../store/selectors/warehouses';
import { isPositive } from '../../utils/decimal';
import { getRemainingQty } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import QuantityText from '../QuantityText';
import SyncStatusChip from '../SyncStatusChip';

const BADGES_BY_TYPE = {
  ship: { icon: 'truck-outline', tone: 'info' },
  receive: { icon: 'tray-arrow-down', tone: 'success' },
  recount: { icon: 'clipboard-alert-outline', tone: 'warning' },
  missingCost: { icon: 'scale-unbalanced', tone: 'warning' },
};

const STOCK_ROUTE_NAMES = { recount: 'StockCount', missingCost: 'Revaluation' };

// A narrow screen needs the room for the order number.
function ToDoBadge({ type }) {
  const { isNarrow } = useLayout();
  return !isNarrow && <IconBadge {...BADGES_BY_TYPE[type]} />;
}

function RemainingQuantities({ order }) {
  const remainingLines = useMemo(
    () => order.lines.map(line => ({ ...line, qty: getRemainingQty(line) })),
    [order.lines],
  );
  const totals = useSelector(state => selectLineTotals(state, remainingLines));
  const quantities = [
    { qty: totals.sheetQty, unit: 'sheet' },
    { qty: totals.m2Qty, unit: 'm2' },
  ].filter(({ qty }) => isPositive(qty));

  return quantities.map(quantity => (
    <QuantityText
      key={quantity.unit}
      variant="bodyBold"
      isStacked={quantities.length === 1}
      {...quantity}
    />
  ));
}

function OrderToDoRow({ type, order, isSelected, onOrderPress }) {
  const { t } = useTranslation();
  const contactName = useSelector(state => selectContactName(state, order));
  return (
    <ListRow
      leading={<ToDoBadge type={type} />}
      title={contactName}
      subtitle={[t(`home.toDo.verbs.${type}`), order.number]
        .filter(Boolean)
        .join(' ')}
      trailing={
        <>
          <RemainingQuantities order={order} />
          <SyncStatusChip status={order.syncStatus} />
        </>
      }
      isSelected={isSelected}
      onPress={() => onOrderPress(order.id)}
    />
  );
}

function StockToDoRow({ type, level: { productId, warehouseId, qty } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const product = useSelector(state => selectProductById(state, productId));
  const warehouseName = useSelector(
    state => selectWarehouseById(state, warehouseId)?.name,
  );
  return (
    <ListRow
      leading={<ToDoBadge type={type} />}
      title={product.name}
      subtitle={joinDetails([t(`home.toDo.verbs.${type}`), warehouseName])}
      trailing={
        <QuantityText
          isStacked
          variant="bodyBold"
          qty={qty}
          unit={product.unit}
        />
      }
      onPress={() =>
        navigation.navigate(STOCK_ROUTE_NAMES[type], { productId, warehouseId })
      }
    />
  );
}

/** An order's row takes `isSelected` and calls onOrderPress(order.id). A stock row opens its form. */
function ToDoRow({ type, record, ...orderRowProps }) {
  return type in STOCK_ROUTE_NAMES ? (
    <StockToDoRow type={type} level={record} />
  ) : (
    <OrderToDoRow type={type} order={record} {...orderRowProps} />
  );
}

export default memo(ToDoRow);
