import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import {
  selectHasPendingStock,
  selectWarehouseTotals,
} from '../../store/selectors/warehouseStock';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatRow from '../StatRow';
import SyncStatusChip from '../SyncStatusChip';

function WarehouseFigures({ warehouse, totals }) {
  const { t } = useTranslation();
  const {
    formatCost,
    formatNumber,
    formatQtyWithUnit,
    formatWeight,
    formatWeightCaseCount,
  } = useFormat();
  const hasPendingStock = useSelector(state =>
    selectHasPendingStock(state, warehouse.id),
  );
  return (
    <>
      <Divider />
      <StatRow
        stats={[
          {
            label: t('warehouses.sheets'),
            value: formatNumber(totals.sheetQty),
          },
          {
            label: t('warehouses.area'),
            value: formatQtyWithUnit(totals.areaM2, 'm2'),
          },
          {
            label: t('warehouses.weight'),
            value: formatWeight(totals.weightKg),
          },
        ]}
      />
      <Divider />
      <DetailRow
        label={t('warehouses.weightCases')}
        value={formatWeightCaseCount(totals.weightKg)}
      />
      <Divider />
      <DetailRow
        label={t('products.fields.stockValue')}
        value={
          hasPendingStock ? (
            <SyncStatusChip status="pending" />
          ) : (
            formatCost(totals.stockValue)
          )
        }
      />
    </>
  );
}

export default function WarehouseCard({ warehouse, onPress }) {
  const { t } = useTranslation();
  const totals = useSelector(state =>
    selectWarehouseTotals(state, warehouse.id),
  );
  const hasStock = totals.productCount > 0;

  return (
    <Card>
      <ListRow
        leading={
          <IconBadge
            icon={warehouse.archived ? 'archive-outline' : 'warehouse'}
            size={44}
          />
        }
        title={warehouse.name}
        subtitle={
          hasStock
            ? t('warehouses.productCount', { count: totals.productCount })
            : t('warehouses.noStock')
        }
        trailing={
          warehouse.syncStatus ? (
            <SyncStatusChip status={warehouse.syncStatus} />
          ) : (
            <Icon name="dots-horizontal" tone="inactive" />
          )
        }
        onPress={onPress}
      />
      {hasStock && <WarehouseFigures warehouse={warehouse} totals={totals} />}
    </Card>
  );
}
