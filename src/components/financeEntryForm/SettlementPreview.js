import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import SettlementList from '../finance/SettlementList';
import SectionTitle from '../SectionTitle';
import OrderChoiceSheet from './OrderChoiceSheet';

/** Where the typed amount goes. An empty `orderIds` means every debt, oldest first. */
export default function SettlementPreview({
  settlements,
  selectableOrders,
  orderIds,
  onOrderIdsChange,
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chooseLabel =
    orderIds.length > 0
      ? t('financeEntryForm.orders.chosen', { count: orderIds.length })
      : t('financeEntryForm.orders.choose');

  return (
    <>
      <SectionTitle
        title={
          settlements.length > 1
            ? t('financeEntryForm.preview.oldestFirst')
            : t('finance.appliedTo')
        }
        trailing={
          selectableOrders.length > 0 && (
            <Button
              variant="link"
              label={chooseLabel}
              onPress={() => setIsSheetVisible(true)}
              style={styles.link}
            />
          )
        }
        style={styles.title}
      />
      <Card>
        {settlements.length > 0 ? (
          <SettlementList settlements={settlements} />
        ) : (
          <EmptyState isCompact message={t('financeEntryForm.preview.empty')} />
        )}
      </Card>
      <OrderChoiceSheet
        isVisible={isSheetVisible}
        orders={selectableOrders}
        orderIds={orderIds}
        onChange={onOrderIdsChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs },
  link: { marginVertical: -spacing.md },
});
