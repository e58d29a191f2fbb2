import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isPositive } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import ReplacedValues from './ReplacedValues';

function ImportProductRow({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const prices = joinDetails([
    isPositive(row.purchasePrice) &&
      t('imports.buyAt', {
        price: format.formatUnitCost(row.purchasePrice, row.purchasePriceUnit),
      }),
    isPositive(row.salePrice) &&
      t('imports.sellAt', {
        price: format.formatUnitPrice(row.salePrice, row.salePriceUnit),
      }),
  ]);

  return (
    <ListRow
      leading={<ProductThumbnail product={row} />}
      title={row.name}
      subtitle={joinDetails([
        row.sku,
        isPositive(row.thicknessMm) && format.formatThickness(row.thicknessMm),
        format.formatSize(row),
      ])}
      trailing={
        row.openingQty && (
          <QuantityText
            qty={row.openingQty}
            unit={row.unit}
            tone="success"
            isSigned
            isStacked
          />
        )
      }
    >
      {row.outcome === 'new' && prices !== '' && (
        <AppText variant="secondary" tone="secondary">
          {prices}
        </AppText>
      )}
      <ReplacedValues row={row} />
    </ListRow>
  );
}

export default memo(ImportProductRow);
