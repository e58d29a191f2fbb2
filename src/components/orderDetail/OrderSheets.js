import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectFinanceEntryById } from '../../store/selectors/finance';
import DocumentSheet from '../documents/DocumentSheet';
import FinanceEntryDetail from '../finance/FinanceEntryDetail';
import CorrectionSheet from '../forms/CorrectionSheet';
import ApplyCreditSheet from './ApplyCreditSheet';
import OrderEventSheet from './OrderEventSheet';
import PriceCorrectionSheet from './PriceCorrectionSheet';

/** Renders the active sheet of `sheets`, the result of useOrderSheets. */
export default function OrderSheets({ order, products, contact, sheets }) {
  const { activeSheet, closeSheet } = sheets;
  const format = useFormat();
  const entry = useSelector(state =>
    selectFinanceEntryById(state, activeSheet?.event?.financeEntryId),
  );

  switch (activeSheet?.type) {
    case 'correction':
      return (
        <CorrectionSheet
          correction={activeSheet.describeCorrection(format)}
          onClose={closeSheet}
        />
      );
    case 'credit':
      return (
        <ApplyCreditSheet
          order={order}
          contact={contact}
          onClose={closeSheet}
        />
      );
    case 'document':
      return (
        <DocumentSheet
          document={activeSheet.document}
          contact={contact}
          order={order}
          onClose={closeSheet}
        />
      );
    case 'entry':
      return entry && <FinanceEntryDetail entry={entry} onClose={closeSheet} />;
    case 'event':
      return (
        <OrderEventSheet
          order={order}
          // A sync replaces the temporary id of some pending events.
          event={
            order.events.find(({ id }) => id === activeSheet.event.id) ??
            activeSheet.event
          }
          products={products}
          sheets={sheets}
        />
      );
    case 'price':
      return <PriceCorrectionSheet order={order} onClose={closeSheet} />;
    default:
      return null;
  }
}
