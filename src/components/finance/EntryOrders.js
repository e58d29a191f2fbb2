import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePagedHistory } from '../../hooks/usePagedHistory';
import { selectContactOrders } from '../../store/selectors/orders';
import { BY_OLDEST_DATE } from '../../store/sortOrders';
import { sortRecords } from '../../store/tableIndex';
import { isPositive, subtractMoney, sumMoney } from '../../utils/decimal';
import { getOrderSettlement, isOrderOfEntry } from '../../utils/financeEntries';
import Card from '../Card';
import DetailRow from '../DetailRow';
import DividedRows from '../DividedRows';
import PagingFooter from '../PagingFooter';
import SectionTitle from '../SectionTitle';
import SettlementList from './SettlementList';

/** The orders that `entry` paid or refunded, uncached ones included, and where the rest went. */
export default function EntryOrders({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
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
  const remainder = subtractMoney(
    entry.amount,
    sumMoney(settlements.map(({ paidAmount }) => paidAmount)),
  );
  const remainderLabel = entry.isPrepayment
    ? t('finance.prepaidPart')
    : t('contactForm.openingBalance');

  return (
    <>
      {settlements.length > 0 && (
        <>
          <SectionTitle title={t('contacts.orders')} />
          <Card>
            <DividedRows>
              <SettlementList
                settlements={settlements}
                onOrderPress={orderId =>
                  navigation.navigate('OrderDetail', { orderId })
                }
              />
              {history.isComplete && isPositive(remainder) && (
                <DetailRow
                  label={remainderLabel}
                  value={formatMoney(remainder)}
                />
              )}
            </DividedRows>
          </Card>
        </>
      )}
      <PagingFooter paging={history} />
    </>
  );
}
