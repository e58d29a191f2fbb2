import { i18n } from '../../i18n';
import { selectRecordById } from './records';

/** Returns what stands for the name of a deleted product, contact or warehouse. */
export function getDeletedRecordName(tableName) {
  return i18n.t(`common.deletedRecords.${tableName}`);
}

// An unsynced `referrer` can outlive a record that is deleted or whose creation is discarded. A
// record that is missing for any other referrer has yet to sync.
function selectReferencedName(state, referrer, tableName, id) {
  const record = selectRecordById(state, tableName, id);
  const isDeleted = !record && id && referrer.syncStatus;
  return isDeleted ? getDeletedRecordName(tableName) : record?.name;
}

export const selectProductName = (state, referrer) =>
  selectReferencedName(state, referrer, 'products', referrer.productId);

export const selectContactName = (state, referrer) =>
  selectReferencedName(state, referrer, 'contacts', referrer.contactId);

export const selectWarehouseName = (
  state,
  referrer,
  warehouseId = referrer.warehouseId,
) => selectReferencedName(state, referrer, 'warehouses', warehouseId);
