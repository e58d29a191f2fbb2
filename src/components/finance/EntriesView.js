import { useTranslation } from 'react-i18next';

import { useEntrySelection } from '../../hooks/finance/useEntrySelection';
import { useFilteredEntries } from '../../hooks/finance/useFilteredEntries';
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
  const { refresh } = useSyncStatus();
  const types = [...listRecordableTypes(usePermissions()), 'refund'];
  const { hasEntries, hasUnsyncedEntries, history, totalsQuery } =
    useFilteredEntries(type, dateRange);
  const {
    selectedEntry,
    highlightedId,
    isSheetVisible,
    openEntry,
    closeSheet,
  } = useEntrySelection(history.records);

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
            isSelected={entry.id === highlightedId}
            onPress={openEntry}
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
          selectedEntry && (
            <FinanceEntryDetail key={selectedEntry.id} entry={selectedEntry} />
          )
        }
        isListOnly={!hasEntries}
      />
      {isSheetVisible && (
        <FinanceEntryDetail entry={selectedEntry} onClose={closeSheet} />
      )}
    </>
  );
}
