import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import FooterSummary from '../../components/FooterSummary';
import ExcessOffer from '../../components/fulfillment/ExcessOffer';
import PortionFormGate from '../../components/fulfillment/PortionFormGate';
import PortionFormScreen from '../../components/fulfillment/PortionFormScreen';
import ShortageOffer from '../../components/fulfillment/ShortageOffer';
import OrderLoader from '../../components/orders/OrderLoader';
import { usePortionForm } from '../../hooks/fulfillment/usePortionForm';
import { useFormat } from '../../hooks/useFormat';
import {
  buildFulfillmentRows,
  listExcessLines,
} from '../../utils/fulfillmentForm';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { formatMeasures, sumMeasures } from '../../utils/measures';

function FulfillmentSummary({ items }) {
  const { t } = useTranslation();
  const format = useFormat();
  const measures = sumMeasures(items);
  if (measures.length === 0 || items.some(item => !item.portion)) {
    return null;
  }
  const { areaM2, weightKg } = calculateGlassTotals(
    items.map(({ product, portion }) => ({ product, qty: portion.qty })),
  );
  const area = format.formatGlassTotals({ areaM2 });

  return (
    <FooterSummary
      variant="heading"
      captions={[
        area && t('fulfillment.totalArea', { area }),
        format.formatGlassTotals({ weightKg }),
      ]}
      figure={formatMeasures(measures, format)}
    />
  );
}

function FulfillmentForm({ context, rows }) {
  const { order } = context;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { warehouseId } = useRoute().params;
  const { form, items } = usePortionForm({
    context,
    rows,
    warehouseId,
    onSaved: leaveScreen,
  });

  const { setFieldValue } = form;
  const renderRowFooter = useCallback(
    (item, rowName) => {
      const setRow = row => setFieldValue(rowName, row);
      return (
        <>
          <ExcessOffer kind={order.kind} item={item} onChange={setRow} />
          {order.kind === 'sale' && (
            <ShortageOffer item={item} onChange={setRow} />
          )}
        </>
      );
    },
    [order.kind, setFieldValue],
  );

  function leaveScreen() {
    const { kind, contactId } = order;
    const lines = listExcessLines(order, form.values.rows);
    if (lines.length > 0) {
      navigation.replace('OrderForm', {
        kind,
        contactId,
        warehouseId: form.values.warehouseId,
        lines,
      });
    } else {
      navigation.goBack();
    }
  }

  return (
    <PortionFormScreen
      context={context}
      form={form}
      items={items}
      renderRowFooter={renderRowFooter}
      noteHint={order.kind === 'sale' && t('documents.printedOnDeliveryNote')}
      footerContent={<FulfillmentSummary items={items} />}
    />
  );
}

function FulfillmentContent(orderProps) {
  const { params } = useRoute();
  return (
    <PortionFormGate
      {...orderProps}
      stage="fulfilled"
      buildRows={items => buildFulfillmentRows(items, params)}
      Form={FulfillmentForm}
    />
  );
}

export default function FulfillmentScreen({ route }) {
  return (
    <OrderLoader orderId={route.params.orderId} Content={FulfillmentContent} />
  );
}
