import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilteredEntries } from '../../hooks/finance/useFilteredEntries';
import { useLayout } from '../../hooks/useLayout';
import { usePermissions } from '../../hooks/usePermissions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { listRecordableTypes } from '../../utils/financeEntries';
import CardList from '../CardList';
import DateRangeFilter from '../DateRangeFilter';
import NoResults from '../NoResults';
import OptionFilterChip from '../OptionFilterChip';
import SplitView from '../SplitView';
import EntryListEmptyState from './EntryListEmptyState';
import EntryTotalsCard from './EntryTotalsCard';
import FinanceEntryDetail from './FinanceEntryDetail';
import FinanceEntryRow from './FinanceEntryRow';
import FinanceFrame from './FinanceFrame';

const DATE_PRESETS = [
  'last30Days',
  'today',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'allTime',
];

/** Other props go to FinanceFrame. */
export default function EntriesView({
  type,
  dateRange,
  onTypeChange,
  onDateRangeChange,
  ...frameProps
}) {
  const { t } = useTranslation();
  const { hasDetailPane } = useLayout();
  const { refresh } = useSyncStatus();
  const types = [...listRecordableTypes(usePermissions()), 'refund'];
  const { hasEntries, hasUnsyncedEntries, history, totalsQuery } =
    useFilteredEntries(type, dateRange);
  const [selectedId, setSelectedId] = useState(null);
  const selectedEntry = history.records.find(({ id }) => id === selectedId);
  const paneEntry = hasDetailPane
    ? selectedEntry ?? history.records[0]
    : undefined;

  function clearFilters() {
    onTypeChange(null);
    onDateRangeChange({ preset: 'allTime' });
  }

  const entryList = (
    <>
      <DateRangeFilter
        value={dateRange}
        presets={DATE_PRESETS}
        onChange={onDateRangeChange}
      >
        <OptionFilterChip
          label={t('finance.type')}
          options={types.map(value => ({
            value,
            label: t(`finance.kinds.${value}`),
          }))}
          value={type}
          onChange={onTypeChange}
        />
      </DateRangeFilter>
      <CardList
        header={
          <EntryTotalsCard
            query={totalsQuery}
            hasUnsyncedEntries={hasUnsyncedEntries}
          />
        }
        records={history.records}
        renderRow={entry => (
          <FinanceEntryRow
            entry={entry}
            hasContactName
            isSelected={entry === paneEntry}
            onPress={setSelectedId}
          />
        )}
        emptyContent={
          !history.isLoadingMore && (
            <NoResults isCompact onClear={clearFilters} />
          )
        }
        paging={history}
        onRefresh={refresh}
        scrollResetKey={JSON.stringify([type, dateRange])}
        hasTopPadding={false}
      />
    </>
  );

  return (
    <>
      <SplitView
        list={
          <FinanceFrame {...frameProps}>
            {hasEntries ? entryList : <EntryListEmptyState />}
          </FinanceFrame>
        }
        detail={
          paneEntry && (
            <FinanceEntryDetail key={paneEntry.id} entry={paneEntry} />
          )
        }
        isListOnly={!hasEntries}
      />
      {selectedEntry && !hasDetailPane && (
        <FinanceEntryDetail
          entry={selectedEntry}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
