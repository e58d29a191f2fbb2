import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectArchiveBlockers } from '../../store/selectors/warehouseStock';
import { useConfirm } from '../useConfirm';
import { useWrite } from '../useWrite';

/** `refusal` is { warehouse, blockers } after an attempt to archive a warehouse that is in use. */
export function useWarehouseArchiving() {
  const { t } = useTranslation();
  const store = useStore();
  const confirm = useConfirm();
  const { saveWrite } = useWrite();
  const [refusal, setRefusal] = useState(null);

  function saveArchived({ id }, archived) {
    return saveWrite({
      type: 'updateWarehouse',
      payload: { id, archived },
      successMessage: t(
        archived ? 'warehouses.archivedToast' : 'warehouses.restoredToast',
      ),
    });
  }

  async function archiveWarehouse(warehouse) {
    const blockers = selectArchiveBlockers(store.getState(), warehouse.id);
    if (blockers.length > 0) {
      setRefusal({ warehouse, blockers });
      return;
    }
    const isConfirmed = await confirm({
      title: t('warehouses.archiveConfirm.title'),
      message: t('warehouses.archiveConfirm.message', { name: warehouse.name }),
      confirmLabel: t('common.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveArchived(warehouse, true);
    }
  }

  return {
    archiveWarehouse,
    restoreWarehouse: warehouse => saveArchived(warehouse, false),
    refusal,
    dismissRefusal: () => setRefusal(null),
  };
}
