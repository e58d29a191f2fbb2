import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePagedHistory } from '../../hooks/usePagedHistory';
import { selectContactOrders } from '../../store/selectors/orders';
import { BY_OLDEST_DATE } from '../../store/sortOrders';
import { sortRecords } from '../../store/tableIndex';
import { getOrderSettlement, isOrderOfEntry } from '../../utils/financeEntries';
import Card from '../Card';
import PagingFooter from '../PagingFooter';
import SectionTitle from '../SectionTitle';
import SettlementList from './SettlementList';

/** The orders that `entry` paid or refunded, those too old to be cached included. */
export default function EntryOrders({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactOrders = useSelector(state =>
    selectContactOrders(state, entry.contactId),
  );
  const cachedRecords = useMemo(
    () => contactOrders.filter(order => isOrderOfEntry(order, entry)),
    [contactOrders, entry],
  );
  const history = usePagedHistory({
    resource: 'orders',
    filters: { financeEntryId: entry.id },
    cachedRecords,
    loadsAllPages: true,
  });
  const settlements = sortRecords(history.records, BY_OLDEST_DATE).map(order =>
    getOrderSettlement(order, entry),
  );

  return (
    <>
      {settlements.length > 0 && (
        <>
          <SectionTitle title={t('contacts.orders')} />
          <Card>
            <SettlementList
              settlements={settlements}
              onOrderPress={orderId =>
                navigation.navigate('OrderDetail', { orderId })
              }
            />
          </Card>
        </>
      )}
      <PagingFooter paging={history} />
    </>
  );
}
