import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useOrderForm } from '../../hooks/orderForm/useOrderForm';
import { useLayout } from '../../hooks/useLayout';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import {
  selectIsDraftObsolete,
  selectOrderFormSummary,
} from '../../store/selectors/orderForm';
import { sizes, spacing } from '../../theme';
import { CONTACT_KIND_BY_ORDER_KIND } from '../../utils/orders';
import Banner from '../Banner';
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

function listButtons({ isDraftObsolete, isCounterSale }, t) {
  if (isDraftObsolete) {
    return [{ label: t('orderForm.saveDraftCopy'), intent: 'draftCopy' }];
  }
  return isCounterSale
    ? [{ label: t('orderForm.completeSale'), intent: 'counterSale' }]
    : [
        { label: t('orderForm.saveDraft'), intent: 'draft' },
        { label: t('common.confirm'), intent: 'confirmed' },
      ];
}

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
  const isDraftObsolete = useValueBeforeWrite(
    form,
    useSelector(
      state => Boolean(source.id) && selectIsDraftObsolete(state, source.id),
    ),
  );
  const { isCounterSale } = form.values;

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
      <NoteField hint={t(`orderForm.noteHint.${source.kind}`)} />
    </>
  );
  const draftTitleKey = isCounterSale
    ? 'orderForm.counterSale'
    : 'orderForm.editDraft';

  return (
    <FormScreen
      form={form}
      title={t(source.id ? draftTitleKey : `orders.${source.kind}.add`)}
      subtitle={source.number}
      isScrollable={false}
      maxWidth={hasDetailPane ? sizes.pageMaxWidth : sizes.formMaxWidth}
      buttons={listButtons({ isDraftObsolete, isCounterSale }, t)}
      footerContent={
        <>
          {isDraftObsolete && (
            <Banner
              tone="warning"
              icon="lock-outline"
              message={t('orderForm.notDraft')}
            />
          )}
          <OrderFormTotals summary={summary} values={form.values} />
        </>
      }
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
