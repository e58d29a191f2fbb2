import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { subtractQty } from '../../utils/decimal';
import { canManageOrderKind } from '../../utils/permissions';
import { buildRow } from '../../utils/portionForm';
import Banner from '../Banner';
import IconButton from '../IconButton';

/** Offers a new order for what exceeds the line. onChange(row) replaces the form's row. */
export default function ExcessOffer({ kind, item, onChange }) {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const canCreateOrder = canManageOrderKind(usePermissions(), kind);
  const isExceeded = !item.portion;
  const excessQty = isExceeded
    ? subtractQty(item.qty, item.remainingQty)
    : item.excessQty;
  if (!excessQty) {
    return null;
  }
  const qty = formatQtyWithUnit(excessQty, item.unit);

  if (!canCreateOrder) {
    return <Banner message={t(`fulfillment.excess.ask.${kind}`, { qty })} />;
  }
  if (isExceeded) {
    return (
      <Banner
        icon="file-plus-outline"
        message={t('fulfillment.excess.offer', { qty })}
        onPress={() =>
          onChange({ ...buildRow(item, item.remainingQty), excessQty })
        }
      />
    );
  }
  return (
    <View style={styles.accepted}>
      <Banner
        tone="success"
        icon="check"
        message={t('fulfillment.excess.accepted', { qty })}
        style={styles.banner}
      />
      <IconButton
        icon="close"
        size={20}
        tone="inactive"
        label={t('fulfillment.excess.remove')}
        onPress={() => onChange(buildRow(item, item.qty))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  accepted: { flexDirection: 'row', alignItems: 'center' },
  banner: { flex: 1 },
});
