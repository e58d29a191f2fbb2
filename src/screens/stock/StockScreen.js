import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import NoResults from '../../components/NoResults';
import Screen from '../../components/Screen';
import SplitView from '../../components/SplitView';
import MovementDetail from '../../components/stock/MovementDetail';
import MovementFilterBar from '../../components/stock/MovementFilterBar';
import MovementRow from '../../components/stock/MovementRow';
import StockShortcuts from '../../components/stock/StockShortcuts';
import UnfinishedCountCard from '../../components/stockCount/UnfinishedCountCard';
import { useMovementHistory } from '../../hooks/stock/useMovementHistory';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useParamHandler } from '../../hooks/useParamHandler';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import {
  DEFAULT_MOVEMENT_FILTERS,
  hasMovementFilter,
} from '../../utils/movementFilters';
import { SCAN_TYPES } from '../../utils/stockEntry';

const ICONS_BY_SCAN_TYPE = { in: 'tray-arrow-down', out: 'tray-arrow-up' };

export default function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { hasDetailPane } = useLayout();
  const { refresh } = useSyncStatus();
  const [filters, setFilters] = useState(DEFAULT_MOVEMENT_FILTERS);
  const [selectedMovement, setSelectedMovement] = useState(null);
  const history = useMovementHistory(filters);

  const clearSelection = () => setSelectedMovement(null);

  function changeFilters(nextFilters) {
    setFilters(nextFilters);
    clearSelection();
  }

  useParamHandler('productId', productId =>
    changeFilters({ ...DEFAULT_MOVEMENT_FILTERS, productId }),
  );

  const isEmpty = history.records.length === 0 && !hasMovementFilter(filters);
  const paneMovement = hasDetailPane
    ? selectedMovement ?? history.records[0]
    : undefined;
  const detailMovement = paneMovement ?? selectedMovement;
  const detail = detailMovement && (
    <MovementDetail
      movement={detailMovement}
      hasProductLink
      isPane={hasDetailPane}
      onClose={clearSelection}
    />
  );

  const emptyState = (
    <>
      <StockShortcuts style={styles.emptyShortcuts} />
      <EmptyState
        title={t('stock.empty.title')}
        message={t('stock.empty.message')}
      />
    </>
  );

  const movementList = (
    <CardList
      header={
        <>
          <StockShortcuts />
          <UnfinishedCountCard />
          <MovementFilterBar
            filters={filters}
            onChange={changeFilters}
            style={styles.filterBar}
          />
        </>
      }
      records={history.records}
      getSectionTitle={movement => formatRelativeDate(movement.date)}
      renderRow={movement => (
        <MovementRow
          movement={movement}
          hasProductName
          hasDate={false}
          isTransferSigned={Boolean(filters.warehouseId)}
          isSelected={movement.id === paneMovement?.id}
          onPress={setSelectedMovement}
        />
      )}
      emptyContent={
        !history.isLoadingMore && (
          <NoResults
            isCompact
            onClear={() => changeFilters(DEFAULT_MOVEMENT_FILTERS)}
          />
        )
      }
      paging={history}
      onRefresh={refresh}
      scrollResetKey={JSON.stringify(filters)}
    />
  );

  return (
    <SplitView
      list={
        <Screen
          title={t('common.routes.Stock')}
          footerButtons={SCAN_TYPES.map(type => ({
            variant: 'primary',
            icon: ICONS_BY_SCAN_TYPE[type],
            label: t(`scan.${type}.scan`),
            onPress: () => navigation.navigate('Scan', { type }),
          }))}
        >
          <FirstLoadGate>{isEmpty ? emptyState : movementList}</FirstLoadGate>
          {!hasDetailPane && detail}
        </Screen>
      }
      detail={hasDetailPane && detail}
      isListOnly={isEmpty}
    />
  );
}

const styles = StyleSheet.create({
  emptyShortcuts: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  // The chips scroll to the edges of the screen, past the list's padding.
  filterBar: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
