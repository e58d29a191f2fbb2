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
    : joinDetails([
        format.formatSize(product),
        format.formatQtyWithUnit(line.qty, product.unit),
      ]);
}

function describeAmount(line, product, t, format) {
  const { formatMoney, formatNumber, formatQtyWithUnit } = format;
  const pricing = calculateLinePricing(line, product);
  const billedQty = formatQtyWithUnit(pricing.billedQty, pricing.priceUnit);
  return [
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

function describeLine(line, product, t, format) {
  const qtyText = describeQty(line, product, format);
  // The warehouse role receives lines without prices.
  if (line.unitPrice === undefined) {
    return [qtyText, line.note];
  }
  const isBilledByArea = isCutLine(line) || line.priceUnit !== product.unit;
  return [
    isBilledByArea ? qtyText : format.formatSize(product),
    ...describeAmount(line, product, t, format),
    line.note,
  ];
}

/**
 * Shows a line's quantity, the terms of its amount and its note, one per row. `isCalculationOnly`
 * suits a form, whose fields show the quantity and the note.
 */
export default function OrderLineSummary({
  line,
  product,
  isCalculationOnly = false,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const listRows = isCalculationOnly ? describeAmount : describeLine;
  const rows = listRows(line, product, t, format).filter(Boolean);

  return rows.map((text, index) => (
    <AppText key={index} variant="secondary" tone="secondary">
      {text}
    </AppText>
  ));
}
