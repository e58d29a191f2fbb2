import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useOrderForm } from '../../hooks/orderForm/useOrderForm';
import { useLayout } from '../../hooks/useLayout';
import { selectOrderFormSummary } from '../../store/selectors/orderForm';
import { sizes, spacing } from '../../theme';
import { CONTACT_KIND_BY_ORDER_KIND } from '../../utils/orders';
import Card from '../Card';
import Divider from '../Divider';
import ContactField from '../forms/ContactField';
import DateField from '../forms/DateField';
import FormScreen from '../forms/FormScreen';
import NoteField from '../forms/NoteField';
import WarehouseField from '../forms/WarehouseField';
import KeyboardScrollView from '../KeyboardScrollView';
import CounterSaleCard from './CounterSaleCard';
import OrderFormTotals from './OrderFormTotals';
import OrderLineList from './OrderLineList';

const SIDE_PANE_WIDTH = 360;

/** `source` is described in useOrderForm. */
export default function OrderForm({ source }) {
  const { t } = useTranslation();
  const { hasDetailPane } = useLayout();
  const lineListRef = useRef(null);
  const form = useOrderForm(source, errors =>
    lineListRef.current?.revealFirstError(errors),
  );
  const summary = useSelector(state =>
    selectOrderFormSummary(state, form.values.lines),
  );

  const leadingFields = (
    <Card>
      <ContactField kind={CONTACT_KIND_BY_ORDER_KIND[source.kind]} />
      <Divider isInset />
      <DateField />
      <Divider isInset />
      <WarehouseField />
    </Card>
  );
  const trailingFields = (
    <>
      {source.kind === 'sale' && (
        <CounterSaleCard
          form={form}
          total={summary.total}
          isQuotation={Boolean(source.id)}
        />
      )}
      <NoteField />
    </>
  );
  const draftTitleKey = form.values.isCounterSale
    ? 'orderForm.counterSale'
    : 'orderForm.editDraft';
  const buttons = form.values.isCounterSale
    ? [{ label: t('orderForm.completeSale'), intent: 'counterSale' }]
    : [
        { label: t('orderForm.saveDraft'), intent: 'draft' },
        { label: t('common.confirm'), intent: 'confirmed' },
      ];

  return (
    <FormScreen
      form={form}
      title={t(source.id ? draftTitleKey : `orders.${source.kind}.add`)}
      subtitle={source.number}
      isScrollable={false}
      maxWidth={hasDetailPane ? sizes.pageMaxWidth : sizes.formMaxWidth}
      buttons={buttons}
      footerContent={<OrderFormTotals summary={summary} values={form.values} />}
    >
      <View style={styles.panes}>
        {hasDetailPane && (
          <KeyboardScrollView
            style={styles.sidePane}
            contentContainerStyle={styles.sidePaneContent}
          >
            {leadingFields}
            {trailingFields}
          </KeyboardScrollView>
        )}
        <OrderLineList
          ref={lineListRef}
          form={form}
          kind={source.kind}
          items={summary.items}
          header={!hasDetailPane && leadingFields}
          footer={!hasDetailPane && trailingFields}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { flexGrow: 0, flexShrink: 0, width: SIDE_PANE_WIDTH },
  sidePaneContent: { gap: spacing.md, padding: spacing.lg, paddingRight: 0 },
});
