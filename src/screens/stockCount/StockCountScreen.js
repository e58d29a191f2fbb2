import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import CountFilterBar from '../../components/stockCount/CountFilterBar';
import CountList from '../../components/stockCount/CountList';
import { useCountList } from '../../hooks/stockCount/useCountList';
import { useCountScope } from '../../hooks/stockCount/useCountScope';
import { useConfirm } from '../../hooks/useConfirm';
import { preferenceChanged } from '../../store/preferencesSlice';
import { selectCountProgress } from '../../store/selectors/stockCounts';
import { clearCount } from '../../store/stockCountThunks';
import { showToast } from '../../utils/toast';

export default function StockCountScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { scope, warehouseName } = useCountScope();
  const list = useCountList(scope);
  const hasEntries = useSelector(
    state => selectCountProgress(state, scope).countedCount > 0,
  );
  const hasInvalidEntries = useSelector(
    state => selectCountProgress(state, scope).invalidCount > 0,
  );
  const isSearchable = list.hasProducts && !scope.productId;

  function changeWarehouse(warehouseId) {
    dispatch(preferenceChanged({ key: 'lastWarehouseId', value: warehouseId }));
    navigation.setParams({ warehouseId });
    list.applyFilter('all');
  }

  async function restartCount() {
    const isConfirmed = await confirm({
      title: t('stockCount.restart.title'),
      message: t('stockCount.restart.message', { name: warehouseName }),
      confirmLabel: t('stockCount.restart.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(clearCount(scope));
      list.applyFilter('all');
    }
  }

  function pauseCount() {
    showToast({ message: t('stockCount.paused') });
    navigation.goBack();
  }

  function openReview() {
    if (hasInvalidEntries) {
      list.applyFilter('invalid');
      showToast({ tone: 'error', message: t('stockCount.hasInvalid') });
    } else {
      navigation.navigate('StockCountReview', scope);
    }
  }

  return (
    <Screen
      title={t('stockCount.title')}
      subtitle={warehouseName}
      headerActions={[
        isSearchable && {
          icon: 'barcode-scan',
          label: t('stockCount.scan.title'),
          onPress: () => navigation.navigate('StockCountScan', scope),
        },
      ]}
      menuActions={[
        hasEntries &&
          !scope.failedClientId && {
            icon: 'restart',
            label: t('stockCount.restart.action'),
            isDestructive: true,
            onPress: restartCount,
          },
      ]}
      headerContent={
        isSearchable && (
          <SearchField
            value={list.query}
            onChangeText={list.setQuery}
            placeholder={t('products.searchPlaceholder')}
          />
        )
      }
      footerButtons={
        list.hasProducts
          ? [
              {
                label: t('stockCount.pause'),
                disabled: !hasEntries,
                onPress: pauseCount,
              },
              {
                label: t('stockCount.openReview'),
                disabled: !hasEntries,
                onPress: openReview,
              },
            ]
          : []
      }
    >
      <FirstLoadGate>
        {list.hasProducts ? (
          <>
            <CountFilterBar
              scope={scope}
              filterName={list.filterName}
              onFilterChange={list.applyFilter}
              onWarehouseChange={changeWarehouse}
            />
            <CountList scope={scope} list={list} />
          </>
        ) : (
          <EmptyState
            icon="clipboard-check-outline"
            title={t('stockCount.empty.title')}
            message={t('stockCount.empty.message')}
            action={{
              icon: 'plus',
              label: t('products.add'),
              onPress: () => navigation.navigate('ProductForm'),
            }}
          />
        )}
      </FirstLoadGate>
    </Screen>
  );
}
