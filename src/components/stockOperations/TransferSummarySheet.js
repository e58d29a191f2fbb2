import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectLineTotals } from '../../store/selectors/orders';
import { selectProductById } from '../../store/selectors/products';
import { selectWarehouseById } from '../../store/selectors/warehouses';
import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import DividedRows from '../DividedRows';
import ProductHeading from '../products/ProductHeading';
import QuantityText from '../QuantityText';
import StockChangeRow from './StockChangeRow';

function SummaryLine({ form, line, fromWarehouse, toWarehouse }) {
  const product = useSelector(state =>
    selectProductById(state, line.productId),
  );
  if (!product) {
    return null;
  }
  const rowProps = {
    form,
    product,
    qty: line.qty,
    fromWarehouseId: form.values.fromWarehouseId,
  };
  return (
    <>
      <ProductHeading
        product={product}
        trailing={<QuantityText qty={line.qty} unit={product.unit} isStacked />}
      />
      <View style={styles.changes}>
        <StockChangeRow {...rowProps} label={fromWarehouse?.name} />
        <StockChangeRow
          {...rowProps}
          label={toWarehouse?.name}
          toWarehouseId={form.values.toWarehouseId}
        />
      </View>
    </>
  );
}

/** Confirms `transfer`, which holds the converted values of `form`. */
export default function TransferSummarySheet({ form, transfer, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatGlassTotals } = useFormat();
  const fromWarehouse = useSelector(state =>
    selectWarehouseById(state, transfer.fromWarehouseId),
  );
  const toWarehouse = useSelector(state =>
    selectWarehouseById(state, transfer.toWarehouseId),
  );
  const totals = useSelector(state => selectLineTotals(state, transfer.lines));

  // The form behind the sheet shows a refusal or the locked state.
  async function submitTransfer() {
    await form.submit();
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      isPadded={false}
      title={t('stockOperations.transfer.summary')}
      footerButtons={[
        {
          label: t('stockOperations.transfer.confirm'),
          isLoading: form.isSubmitting,
          onPress: submitTransfer,
        },
      ]}
      onClose={onClose}
    >
      <View style={[styles.overview, { backgroundColor: colors.tint.brand }]}>
        <AppText variant="bodyBold" tone="brand">
          {fromWarehouse?.name} → {toWarehouse?.name}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {formatGlassTotals(totals)}
        </AppText>
      </View>
      <DividedRows>
        {transfer.lines.map(line => (
          <SummaryLine
            key={line.productId}
            form={form}
            line={line}
            fromWarehouse={fromWarehouse}
            toWarehouse={toWarehouse}
          />
        ))}
      </DividedRows>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  overview: {
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  changes: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
