import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../utils/toast';

/** Holds the one open sheet of an order, which OrderSheets renders. */
export function useOrderSheets(order) {
  const { t } = useTranslation();
  const [activeSheet, setActiveSheet] = useState(null);

  // The server writes documents, so they would lack the queued changes of `record`.
  function openDocument(record, type, parameters) {
    if (record.syncStatus) {
      showToast({ tone: 'warning', message: t('orderDetail.shareAfterSync') });
      return;
    }
    setActiveSheet({ type: 'document', document: { type, parameters } });
  }

  const openEvent = useCallback(
    event =>
      setActiveSheet({ type: event.financeEntryId ? 'entry' : 'event', event }),
    [],
  );

  return {
    activeSheet,
    openEvent,
    openCredit: () => setActiveSheet({ type: 'credit' }),
    openPrice: () => setActiveSheet({ type: 'price' }),
    // describeCorrection(format) runs on each render, so that its amounts follow the cost toggle.
    openCorrection: describeCorrection =>
      setActiveSheet({ type: 'correction', describeCorrection }),
    openOrderDocument: () =>
      openDocument(order, 'order', { orderId: order.id }),
    openDeliveryNote: shipment =>
      openDocument(shipment, 'delivery_note', { fulfillmentId: shipment.id }),
    closeSheet: () => setActiveSheet(null),
  };
}
