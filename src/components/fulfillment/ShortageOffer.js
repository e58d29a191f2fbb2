import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isNegative, isPositive } from '../../utils/decimal';
import { getShippableQty } from '../../utils/fulfillmentForm';
import { buildRow } from '../../utils/portionForm';
import Banner from '../Banner';

/** Offers to lower a line of a shipment to the stock. onChange(row) replaces the form's row. */
export default function ShortageOffer({ item, onChange }) {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();

  if (!isNegative(item.stockAfter) || !isPositive(item.portion?.qty)) {
    return null;
  }
  const shippableQty = getShippableQty(item);
  const qty = formatQtyWithUnit(shippableQty, item.unit);
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={
        isPositive(shippableQty)
          ? t('fulfillment.shortage.shipPart', { qty })
          : t('fulfillment.shortage.skipLine')
      }
      onPress={() => onChange(buildRow(item, shippableQty))}
    />
  );
}
