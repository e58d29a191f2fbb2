import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { selectToday } from '../../store/selectors/company';
import { selectProductById } from '../../store/selectors/products';
import { selectMemberById } from '../../store/selectors/team';
import { selectWarehouseById } from '../../store/selectors/warehouses';
import { isPositive, roundQty, toDecimal } from '../../utils/decimal';
import { canOpenSourceOrder, getMovementKind } from '../../utils/movementKinds';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import QuantityText from '../QuantityText';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';

const BADGES_BY_KIND = {
  purchase: { icon: 'tray-arrow-down', tone: 'success' },
  sale: { icon: 'tray-arrow-up', tone: 'info' },
  scan_in: { icon: 'barcode-scan', tone: 'success' },
  scan_out: { icon: 'barcode-scan', tone: 'info' },
  transfer: { icon: 'swap-horizontal', tone: 'brand' },
  count_in: { icon: 'clipboard-check-outline', tone: 'success' },
  count_out: { icon: 'clipboard-check-outline', tone: 'warning' },
  sale_return: { icon: 'arrow-u-left-bottom', tone: 'success' },
  purchase_return: { icon: 'arrow-u-right-top', tone: 'info' },
  breakage: { icon: 'image-broken-variant', tone: 'error' },
  revaluation: { icon: 'scale-balance', tone: 'brand' },
  conversion_in: { icon: 'content-cut', tone: 'success' },
  conversion_out: { icon: 'content-cut', tone: 'info' },
  opening: { icon: 'flag-outline', tone: 'brand' },
};

const REVERSAL_BADGE = { icon: 'undo-variant', tone: 'warning' };

function useLocationText({ type, warehouseId, counterpartWarehouseId }) {
  const name = useSelector(
    state => selectWarehouseById(state, warehouseId)?.name,
  );
  const counterpartName = useSelector(
    state =>
      counterpartWarehouseId &&
      selectWarehouseById(state, counterpartWarehouseId)?.name,
  );
  const names =
    type === 'transfer_in' ? [counterpartName, name] : [name, counterpartName];
  return names.filter(Boolean).join(' → ');
}

function MovementFigure({ movement, unit }) {
  const { formatCost } = useFormat();

  // A revaluation has a qty of 0; its costAmount is absent without view_costs.
  if (movement.sourceType === 'revaluation') {
    return movement.costAmount ? (
      <AppText variant="bodyBold">
        {formatCost(movement.costAmount, { isSigned: true })}
      </AppText>
    ) : null;
  }
  const isSigned = movement.sourceType !== 'transfer';
  const tone = isSigned && isPositive(movement.qty) ? 'success' : 'default';
  return (
    <QuantityText
      isStacked
      variant="bodyBold"
      qty={isSigned ? movement.qty : roundQty(toDecimal(movement.qty).abs())}
      unit={unit}
      isSigned={isSigned}
      tone={movement.isReversed ? 'inactive' : tone}
    />
  );
}

/**
 * `hasProductName` titles the row with its product, for a list of many products.
 * `hasDate={false}` always shows the time, for a list grouped by day. Without
 * `onPress(movement)`, the row opens its source order if the role may see it.
 */
function MovementRow({
  movement,
  hasProductName = false,
  hasDate = true,
  onPress,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = usePermissions();
  const { formatDate, formatQtyWithUnit, formatShortDate, formatTime } =
    useFormat();
  const today = useSelector(selectToday);
  const product = useSelector(state =>
    selectProductById(state, movement.productId),
  );
  const memberName = useSelector(
    state => selectMemberById(state, movement.memberId)?.name,
  );
  const location = useLocationText(movement);

  function formatWhen({ date, createdAt }) {
    if (!hasDate || date === today) {
      return formatTime(createdAt);
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatShortDate(date) : formatDate(date);
  }

  const kind = getMovementKind(movement);
  const kindName = t(`movements.kinds.${kind}`);
  const kindLabel = movement.reversesId
    ? t('movements.reversal', { kind: kindName })
    : kindName;
  const title = hasProductName ? product?.name ?? kindLabel : kindLabel;
  const reason =
    movement.reason && t(`glass.breakageReasons.${movement.reason}`);
  const subtitle = joinDetails([
    hasProductName && kindLabel,
    movement.sourceNumber,
    reason,
    formatWhen(movement),
  ]);
  const context = joinDetails([location, memberName]);
  const openSourceOrder = canOpenSourceOrder(movement, permissions)
    ? () => navigation.navigate('OrderDetail', { orderId: movement.sourceId })
    : undefined;

  return (
    <ListRow
      leading={
        <IconBadge
          {...(movement.reversesId ? REVERSAL_BADGE : BADGES_BY_KIND[kind])}
        />
      }
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {product && (
            <MovementFigure movement={movement} unit={product.unit} />
          )}
          {movement.isReversed && (
            <StatusChip label={t('movements.reversed')} tone="warning" />
          )}
          <SyncStatusChip status={movement.syncStatus} />
        </>
      }
      accessibilityHint={joinDetails([
        product && formatQtyWithUnit(movement.qty, product.unit),
        subtitle,
        context,
      ])}
      onPress={onPress ? () => onPress(movement) : openSourceOrder}
    >
      <AppText variant="secondary" tone="secondary" numberOfLines={2}>
        {context}
      </AppText>
      {Boolean(movement.note) && (
        <AppText variant="secondary" numberOfLines={2}>
          {movement.note}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(MovementRow);
