import { useTranslation } from 'react-i18next';

import { useMovementLabels } from '../../hooks/stock/useMovementLabels';
import { useFormat } from '../../hooks/useFormat';
import { isZero } from '../../utils/decimal';
import Card from '../Card';
import DetailList from '../DetailList';
import Divider from '../Divider';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import MovementFigure from './MovementFigure';

/** Every field of `movement`. Costs are absent without view_costs and null while pending. */
export default function MovementCard({ movement, onProductPress }) {
  const { t } = useTranslation();
  const { formatCost, formatDate, formatDateTime, formatUnitCost } =
    useFormat();
  const { product, productName, reasonLabel, location, memberName } =
    useMovementLabels(movement);
  const { qty, unitCost, costAmount, date, createdAt } = movement;
  const isBackdated = formatDate(date) !== formatDate(createdAt);
  const valuesByName = {
    warehouse: location,
    order: movement.sourceNumber,
    reason: reasonLabel,
    date: isBackdated ? formatDate(date) : formatDateTime(createdAt),
    recordedAt: isBackdated && formatDateTime(createdAt),
    member: memberName,
    unitCost:
      product &&
      unitCost &&
      !isZero(qty) &&
      formatUnitCost(unitCost, product.unit),
    costAmount: costAmount && formatCost(costAmount, { isSigned: true }),
    note: movement.note,
  };

  return (
    <Card>
      {productName && (
        <ListRow
          leading={product && <ProductThumbnail product={product} />}
          title={productName}
          subtitle={product?.sku}
          trailing={
            <MovementFigure
              movement={movement}
              product={product}
              variant="heading"
            />
          }
          hasChevron={Boolean(onProductPress)}
          onPress={onProductPress}
        />
      )}
      <Divider />
      <DetailList
        details={Object.entries(valuesByName).map(([name, value]) => ({
          label: t(`stock.detail.${name}`),
          value,
        }))}
      />
    </Card>
  );
}
