import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import ActionSheet from '../../components/ActionSheet';
import CostMaskToggle from '../../components/CostMaskToggle';
import FirstLoadGate from '../../components/FirstLoadGate';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import ArchiveRefusalSheet from '../../components/warehouses/ArchiveRefusalSheet';
import WarehouseGrid from '../../components/warehouses/WarehouseGrid';
import WarehouseNameSheet from '../../components/warehouses/WarehouseNameSheet';
import { useLayout } from '../../hooks/useLayout';
import { useWarehouseArchiving } from '../../hooks/warehouses/useWarehouseArchiving';
import {
  selectActiveWarehouses,
  selectWarehouses,
} from '../../store/selectors/warehouses';
import { sizes } from '../../theme';

const NEW_WAREHOUSE = { name: '' };

export default function WarehousesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const activeWarehouses = useSelector(selectActiveWarehouses);
  const archivedWarehouses = useSelector(selectWarehouses).filter(
    warehouse => warehouse.archived,
  );
  const { archiveWarehouse, restoreWarehouse, refusal, dismissRefusal } =
    useWarehouseArchiving();
  const isOpenedByQueue = Boolean(route.params?.failedClientId);
  const [editedWarehouse, setEditedWarehouse] = useState(
    isOpenedByQueue ? NEW_WAREHOUSE : null,
  );
  const [selectedWarehouse, setSelectedWarehouse] = useState(null);

  function listActions(warehouse) {
    if (warehouse.archived) {
      return [
        {
          icon: 'restore',
          label: t('common.restore'),
          onPress: () => restoreWarehouse(warehouse),
        },
      ];
    }
    const params = { warehouseId: warehouse.id };
    return [
      {
        icon: 'pencil-outline',
        label: t('warehouses.rename'),
        onPress: () => setEditedWarehouse(warehouse),
      },
      activeWarehouses.length > 1 && {
        icon: 'swap-horizontal',
        label: t('warehouses.transfer'),
        onPress: () => navigation.navigate('Transfer', params),
      },
      {
        icon: 'clipboard-check-outline',
        label: t('products.actions.count'),
        onPress: () => navigation.navigate('StockCount', params),
      },
      {
        icon: 'archive-outline',
        label: t('common.archive'),
        isDestructive: true,
        onPress: () => archiveWarehouse(warehouse),
      },
    ];
  }

  const addButton = {
    icon: 'plus',
    label: t('warehouses.add'),
    onPress: () => setEditedWarehouse(NEW_WAREHOUSE),
  };

  return (
    <Screen
      title={t('common.routes.Warehouses')}
      isScrollable
      maxWidth={sizes.pageMaxWidth}
      primaryAction={isWide && addButton}
      footerButtons={[!isWide && addButton]}
    >
      <FirstLoadGate skeletonStyle={styles.skeleton}>
        <SectionTitle
          title={t('warehouses.active')}
          trailing={<CostMaskToggle />}
        />
        <WarehouseGrid
          warehouses={activeWarehouses}
          onPress={setSelectedWarehouse}
        />
        {archivedWarehouses.length > 0 && (
          <>
            <SectionTitle title={t('common.archived')} />
            <WarehouseGrid
              warehouses={archivedWarehouses}
              onPress={setSelectedWarehouse}
            />
          </>
        )}
      </FirstLoadGate>
      {selectedWarehouse && (
        <ActionSheet
          isVisible
          title={selectedWarehouse.name}
          actions={listActions(selectedWarehouse)}
          onClose={() => setSelectedWarehouse(null)}
        />
      )}
      {editedWarehouse && (
        <WarehouseNameSheet
          warehouse={editedWarehouse}
          onClose={() =>
            isOpenedByQueue ? navigation.goBack() : setEditedWarehouse(null)
          }
        />
      )}
      {refusal && <ArchiveRefusalSheet {...refusal} onClose={dismissRefusal} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { margin: 0 },
});
