import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { subtractQty, toDecimal } from '../../utils/decimal';
import { getCountStatus } from '../../utils/stockCount';
import StatusChip from '../StatusChip';

const TONES_BY_STATUS = {
  uncounted: 'brand',
  invalid: 'error',
  match: 'success',
  gain: 'info',
  loss: 'error',
};

/** `entry` has countedQty and expectedQty, or is undefined for an uncounted product. */
export default function CountStatusChip({ entry, unit }) {
  const { t } = useTranslation();
  const { formatQty } = useFormat();
  const status = getCountStatus(entry);
  const difference = subtractQty(entry?.countedQty, entry?.expectedQty);
  const qty = formatQty(toDecimal(difference).abs(), unit);
  return (
    <StatusChip
      label={t(`stockCount.status.${status}`, { qty })}
      tone={TONES_BY_STATUS[status]}
    />
  );
}
