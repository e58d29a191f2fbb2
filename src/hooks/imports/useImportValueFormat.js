import { useTranslation } from 'react-i18next';

import { EMPTY_VALUE, isAbsent } from '../../utils/formatNumbers';
import { useFormat } from '../useFormat';

/** Returns formatValue(fieldName, value) for any field of a product or contact. */
export function useImportValueFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const formatUnit = unit => format.formatUnit(unit, 1);
  const formatFlag = isSet => (isSet ? t('imports.yes') : t('imports.no'));
  const formattersByField = {
    glassType: format.formatGlassType,
    thicknessMm: format.formatThickness,
    unit: formatUnit,
    purchasePrice: format.formatCost,
    purchasePriceUnit: formatUnit,
    salePrice: format.formatMoney,
    salePriceUnit: formatUnit,
    lowStock: format.formatNumber,
    openingBalance: format.formatMoney,
    showsPricesOnDeliveryNote: formatFlag,
    archived: formatFlag,
  };

  return function formatValue(fieldName, value) {
    const formatField = formattersByField[fieldName] ?? String;
    return isAbsent(value) ? EMPTY_VALUE : formatField(value);
  };
}
