import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isPositive } from '../../utils/decimal';
import { calculateLinePricing, isCutLine } from '../../utils/pricing';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';

function describeQty(line, product, format) {
  return isCutLine(line)
    ? joinDetails([
        format.formatSize(line),
        format.formatPieceCount(line.pieceCount),
      ])
    : format.formatQtyWithUnit(line.qty, product.unit);
}

function describeAmount(line, product, t, format) {
  const { formatMoney, formatNumber, formatQtyWithUnit } = format;
  const pricing = calculateLinePricing(line, product);
  const billedQty = formatQtyWithUnit(pricing.billedQty, pricing.priceUnit);
  const isBilledByArea = isCutLine(line) || pricing.priceUnit !== product.unit;
  return [
    isBilledByArea && describeQty(line, product, format),
    `${billedQty} × ${formatMoney(line.unitPrice)}`,
    pricing.isMinAreaApplied &&
      t('orders.line.minArea', { area: formatNumber(line.minBillableAreaM2) }),
    isPositive(pricing.edgingAmount) &&
      t('orders.line.edging', {
        length: formatNumber(pricing.edgingLengthM),
        price: formatMoney(line.edgingPricePerM),
      }),
    isPositive(pricing.extraAmount) &&
      t('orders.line.extra', { amount: formatMoney(pricing.extraAmount) }),
  ];
}

/**
 * Shows how a line's amount arises, one term per row, and then its note. A role without prices
 * sees the quantity only.
 */
export default function OrderLineSummary({ line, product }) {
  const { t } = useTranslation();
  const format = useFormat();
  const terms =
    line.unitPrice === undefined
      ? [describeQty(line, product, format)]
      : describeAmount(line, product, t, format);

  return [...terms, line.note].filter(Boolean).map((text, index) => (
    <AppText key={index} variant="secondary" tone="secondary">
      {text}
    </AppText>
  ));
}
