import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectOrdersWaitingForProduct } from '../../store/selectors/orders';
import { selectContactName } from '../../store/selectors/recordNames';
import { radius, spacing, useColors } from '../../theme';
import { getWaitingQty, ORDER_KIND_BY_SCAN_TYPE } from '../../utils/stockEntry';
import DetailLine from '../DetailLine';
import OptionSheet from '../forms/OptionSheet';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** Offers the confirmed orders that wait for `product`, so that it is not posted twice. */
export default function WaitingOrderOffer({ type, product, onChoose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatQtyWithUnit } = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const kind = ORDER_KIND_BY_SCAN_TYPE[type];
  const orders = useSelector(state =>
    selectOrdersWaitingForProduct(state, kind, product.id),
  );
  const contactNames = useSelector(
    state => orders.map(order => selectContactName(state, order)),
    shallowEqual,
  );

  if (orders.length === 0) {
    return null;
  }

  const options = orders.map((order, index) => ({
    value: order.id,
    label: contactNames[index],
    keywords: order.number,
    subtitle: (
      <DetailLine
        parts={[
          t(`scan.${type}.waitingQty`, {
            qty: formatQtyWithUnit(
              getWaitingQty(order, product.id),
              product.unit,
            ),
          }),
          order.number,
        ]}
      />
    ),
  }));
  const [firstOption] = options;
  const rowProps =
    options.length === 1
      ? {
          title: t(`scan.${type}.fulfillOrder`, { name: firstOption.label }),
          subtitle: firstOption.subtitle,
          onPress: () => onChoose(firstOption.value),
        }
      : {
          title: t(`scan.${type}.chooseOrder`),
          subtitle: t('scan.waitingOrders', { orderCount: options.length }),
          onPress: () => setIsSheetVisible(true),
        };

  return (
    <>
      <ListRow
        {...rowProps}
        isDense
        hasChevron
        leading={<Icon name="truck-outline" tone="info" />}
        titleTone="info"
        style={[styles.offer, { backgroundColor: colors.tint.info }]}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t(`scan.${type}.chooseOrder`)}
        options={options}
        onSelect={onChoose}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.md, borderRadius: radius.field },
});
