import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useContactActions } from '../../hooks/contacts/useContactActions';
import { useContactHistory } from '../../hooks/contacts/useContactHistory';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectContactById } from '../../store/selectors/contacts';
import Banner from '../Banner';
import CardList from '../CardList';
import CostScope from '../CostScope';
import EmptyState from '../EmptyState';
import FinanceEntryDetail from '../finance/FinanceEntryDetail';
import FinanceEntryRow from '../finance/FinanceEntryRow';
import FirstLoadGate from '../FirstLoadGate';
import OrderRow from '../orders/OrderRow';
import Screen from '../Screen';
import TabStrip from '../TabStrip';
import ContactAttributes from './ContactAttributes';
import ContactBalanceCard from './ContactBalanceCard';

function ContactDetailContent({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = useSyncStatus();
  const { shortcuts, ...actions } = useContactActions(contact);
  const orders = useContactHistory(contact.id, 'orders');
  const entries = useContactHistory(contact.id, 'financeEntries');
  const [activeTab, setActiveTab] = useState('orders');
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const selectedEntry = entries.records.find(
    ({ id }) => id === selectedEntryId,
  );
  const openOrder = useCallback(
    orderId => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  const listPropsByTab = {
    orders: {
      records: orders.records,
      paging: orders,
      renderRow: order => (
        <OrderRow order={order} isContactHidden onPress={openOrder} />
      ),
      emptyContent: (
        <EmptyState
          isCompact
          icon="clipboard-text-outline"
          title={t('contacts.noOrders')}
          message={t(`contacts.${contact.kind}.noOrdersMessage`)}
        />
      ),
    },
    entries: {
      records: entries.records,
      paging: entries,
      renderRow: entry => (
        <FinanceEntryRow entry={entry} onPress={setSelectedEntryId} />
      ),
      emptyContent: (
        <EmptyState
          isCompact
          icon="wallet-outline"
          title={t(`contacts.${contact.kind}.noEntries`)}
          message={t('contacts.noEntriesMessage')}
        />
      ),
    },
    details: {
      records: [],
      emptyContent: <ContactAttributes contact={contact} />,
    },
  };

  return (
    <Screen
      title={contact.name}
      subtitle={t(`forms.${contact.kind}.label`)}
      {...actions}
    >
      <CardList
        header={
          <>
            {contact.archived && (
              <Banner
                tone="warning"
                icon="archive-outline"
                message={t('contacts.archive.notice')}
              />
            )}
            <ContactBalanceCard contact={contact} shortcuts={shortcuts} />
          </>
        }
        cardHeader={
          <TabStrip
            tabs={[
              { key: 'orders', label: t('contacts.orders') },
              {
                key: 'entries',
                label: t(`contacts.${contact.kind}.entries`),
              },
              { key: 'details', label: t('common.details') },
            ]}
            activeKey={activeTab}
            onChange={setActiveTab}
          />
        }
        onRefresh={refresh}
        {...listPropsByTab[activeTab]}
      />
      {selectedEntry && (
        <FinanceEntryDetail
          entry={selectedEntry}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
    </Screen>
  );
}

export default function ContactDetail({ contactId }) {
  const { t } = useTranslation();
  const contact = useSelector(state => selectContactById(state, contactId));

  if (contact) {
    return (
      <CostScope kind={contact.kind}>
        <ContactDetailContent contact={contact} />
      </CostScope>
    );
  }
  return (
    <Screen title={t('common.routes.Contacts')}>
      <FirstLoadGate>
        <EmptyState
          icon="help"
          title={t('contacts.missing.title')}
          message={t('contacts.missing.message')}
        />
      </FirstLoadGate>
    </Screen>
  );
}
