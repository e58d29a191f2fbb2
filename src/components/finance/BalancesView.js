import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListSelection } from '../../hooks/useListSelection';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  selectContactById,
  selectContactsWithBalance,
  selectContactsWithDebt,
  selectPayables,
  selectReceivables,
} from '../../store/selectors/contacts';
import { isPositive } from '../../utils/decimal';
import Card from '../Card';
import CardList from '../CardList';
import ContactDetail from '../contacts/ContactDetail';
import ContactRow from '../contacts/ContactRow';
import CostScope from '../CostScope';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SplitView from '../SplitView';
import FinanceFrame from './FinanceFrame';
import MoneyFigure from './MoneyFigure';

function BalanceTotalCard({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useSelector(
    kind === 'customer' ? selectReceivables : selectPayables,
  );
  const count = useSelector(
    state => selectContactsWithDebt(state, kind).length,
  );
  return (
    <Card>
      <MoneyFigure
        label={t(`finance.balances.${kind}.total`, { count })}
        amount={total}
      />
      {kind === 'customer' && (
        <>
          <Divider />
          <ListRow
            leading={<Icon name="timer-sand" size={20} tone="info" />}
            title={t('finance.balances.byAge')}
            titleTone="info"
            hasChevron
            onPress={() =>
              navigation.navigate('Report', { type: 'receivables_aging' })
            }
          />
        </>
      )}
    </Card>
  );
}

/** The receivables or payables per contact of `kind`. Other props go to FinanceFrame. */
export default function BalancesView({ kind, ...frameProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = useSyncStatus();
  const contacts = useSelector(state => selectContactsWithBalance(state, kind));
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: contacts,
    filterKey: kind,
    selectRecordById: selectContactById,
    routeName: 'ContactDetail',
    paramName: 'contactId',
  });

  const list = (
    <FinanceFrame {...frameProps}>
      {contacts.length > 0 ? (
        <CardList
          header={<BalanceTotalCard kind={kind} />}
          records={contacts}
          getSectionTitle={({ balance }) =>
            !isPositive(balance) && t(`finance.balances.${kind}.credit`)
          }
          renderRow={contact => (
            <ContactRow
              contact={contact}
              isSelected={contact.id === highlightedId}
              onPress={openRecord}
            />
          )}
          onRefresh={refresh}
        />
      ) : (
        <EmptyState
          icon="check"
          tone="success"
          title={t(`finance.balances.${kind}.emptyTitle`)}
          message={t(`finance.balances.${kind}.emptyMessage`)}
          action={{
            variant: 'secondary',
            label: t(`finance.balances.${kind}.showAll`),
            onPress: () => navigation.navigate('Contacts', { kind }),
          }}
        />
      )}
    </FinanceFrame>
  );

  return (
    <SplitView
      list={<CostScope kind={kind}>{list}</CostScope>}
      detail={detailId && <ContactDetail key={detailId} contactId={detailId} />}
      isListOnly={!detailId}
    />
  );
}
