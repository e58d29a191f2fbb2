import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import CostScope from '../../components/CostScope';
import DateRangeFilter from '../../components/DateRangeFilter';
import DocumentSheet from '../../components/documents/DocumentSheet';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ServerQueryFallback from '../../components/ServerQueryFallback';
import StatementRow from '../../components/statement/StatementRow';
import StatementSummary from '../../components/statement/StatementSummary';
import { useCostMask } from '../../hooks/useCostMask';
import { useDateRange } from '../../hooks/useDateRange';
import { useFormat } from '../../hooks/useFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { getStatement } from '../../store/endpoints/finance';
import { selectContactById } from '../../store/selectors/contacts';

const DATE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'last30Days',
  'thisYear',
  'lastYear',
];

export default function StatementScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMonth } = useFormat();
  const { toggleAction } = useCostMask();
  const { contactId } = route.params;
  const contact = useSelector(state => selectContactById(state, contactId));
  const [dateRange, setDateRange] = useDateRange('thisMonth');
  const [isSharing, setIsSharing] = useState(false);
  const { startDate, endDate } = dateRange;
  const parameters = { contactId, startDate, endDate };
  const query = useServerQuery(getStatement, parameters);
  const statement = contact && query.data;

  return (
    <Screen
      title={t('statement.title')}
      subtitle={contact?.name}
      headerActions={[contact?.kind === 'supplier' && toggleAction]}
      footerButtons={[
        statement && {
          icon: 'share-variant-outline',
          label: t('statement.share'),
          onPress: () => setIsSharing(true),
        },
      ]}
    >
      <DateRangeFilter
        value={dateRange}
        presets={DATE_PRESETS}
        onChange={setDateRange}
      />
      {statement ? (
        <CostScope kind={contact.kind}>
          <CardList
            header={
              <>
                {contact.syncStatus && (
                  <Banner
                    tone="warning"
                    icon="clock-outline"
                    message={t('statement.unsynced')}
                  />
                )}
                <StatementSummary
                  statement={statement}
                  period={formatDateRange(dateRange)}
                />
              </>
            }
            records={statement.rows}
            getKey={row => row.key}
            getSectionTitle={row => formatMonth(row.date)}
            renderRow={row => <StatementRow row={row} />}
            emptyContent={
              <EmptyState
                isCompact
                icon="calendar-blank-outline"
                title={t('statement.empty.title')}
                message={t('statement.empty.message')}
              />
            }
            onRefresh={query.refetch}
            scrollResetKey={JSON.stringify(dateRange)}
            hasTopPadding={false}
          />
        </CostScope>
      ) : (
        <ServerQueryFallback
          query={query}
          offlineMessage={t('statement.offline')}
        />
      )}
      {isSharing && (
        <DocumentSheet
          document={{ type: 'statement', parameters }}
          contact={contact}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
