import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import {
  selectOnHandQty,
  selectProductStockLevels,
} from '../../store/selectors/stock';
import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import { spacing } from '../../theme';
import { ZERO_QTY } from '../../utils/decimal';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import SectionTitle from '../SectionTitle';
import StatusChip from '../StatusChip';

export default function WarehouseStockCard({ product, title }) {
  const { t } = useTranslation();
  const { formatQty } = useFormat();
  const warehouses = useSelector(selectActiveWarehouses);
  const stockLevels = useSelector(state =>
    selectProductStockLevels(state, product.id),
  );
  const onHandQty = useSelector(state => selectOnHandQty(state, product.id));

  return (
    <Card isPadded>
      <SectionTitle title={title ?? t('products.stockByWarehouse')} />
      {warehouses.map(warehouse => {
        const stockLevel = stockLevels.find(
          level => level.warehouseId === warehouse.id,
        );
        const qty = stockLevel?.qty ?? ZERO_QTY;
        return (
          <View key={warehouse.id} style={styles.level}>
            <View style={styles.labels}>
              <AppText numberOfLines={2} style={styles.name}>
                {warehouse.name}
              </AppText>
              {stockLevel?.needsRecount && (
                <StatusChip label={t('products.needsRecount')} tone="warning" />
              )}
              <AppText variant="bodyBold">
                {formatQty(qty, product.unit)}
              </AppText>
            </View>
            <ProgressBar
              label={warehouse.name}
              progress={Number(qty) / Number(onHandQty)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
