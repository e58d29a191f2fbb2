import { memo } from 'react';
import { useSelector } from 'react-redux';

import { useMovementLabels } from '../../hooks/stock/useMovementLabels';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/company';
import { getMovementKind } from '../../utils/movementKinds';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import DetailLine from '../DetailLine';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import MovementFigure from './MovementFigure';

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

/**
 * `hasProductName` titles the row with its product, for a list of many products.
 * `hasDate={false}` always shows the time, for a list grouped by day. `isTransferSigned`
 * suits a list of one warehouse. Calls onPress(movement).
 */
function MovementRow({
  movement,
  hasProductName = false,
  hasDate = true,
  isTransferSigned,
  isSelected,
  onPress,
}) {
  const { formatDate, formatShortDate, formatTime } = useFormat();
  const today = useSelector(selectToday);
  const { product, productName, kindLabel, reasonLabel, location, memberName } =
    useMovementLabels(movement);

  function formatWhen({ date, createdAt }) {
    if (!hasDate || date === today) {
      return formatTime(createdAt);
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatShortDate(date) : formatDate(date);
  }

  const badge = movement.reversesId
    ? REVERSAL_BADGE
    : BADGES_BY_KIND[getMovementKind(movement)];
  const summary = joinDetails([
    hasProductName && kindLabel,
    reasonLabel,
    formatWhen(movement),
  ]);

  return (
    <ListRow
      leading={<IconBadge {...badge} />}
      title={hasProductName ? productName ?? kindLabel : kindLabel}
      subtitle={<DetailLine parts={[summary, movement.sourceNumber]} />}
      trailing={
        <MovementFigure
          movement={movement}
          product={product}
          isTransferSigned={isTransferSigned}
        />
      }
      isSelected={isSelected}
      onPress={() => onPress(movement)}
    >
      <DetailLine parts={[location, memberName]} />
      {Boolean(movement.note) && (
        <AppText variant="secondary" numberOfLines={2}>
          {movement.note}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(MovementRow);
