import { getPermissionFlags } from '../../utils/permissions';
import { hasAllOrders } from '../cacheBounds';

/**
 * Returns the object through which `write` reads and changes `buffer`. For a
 * failed write, only insert and mark take effect, so its records are listed
 * and no figure changes.
 */
export function createOverlay(buffer, write) {
  const { company, member, stockLevels } = buffer.baseRecords;
  const isFailed = write.status === 'failed';
  const skipWhenFailed = effect => (isFailed ? () => {} : effect);

  let insertCount = 0;

  function saveRecord(tableName, record) {
    const syncStatus = isFailed ? 'failed' : record.syncStatus ?? 'pending';
    buffer.set(tableName, record.id, { ...record, syncStatus });
  }

  function insertRecord(tableName, record) {
    insertCount += 1;
    saveRecord(tableName, {
      ...record,
      id: record.id ?? `${write.clientId}:${insertCount}`,
      companyId: company.id,
      createdAt: write.createdAt,
      isLocal: true,
    });
  }

  function updateRecord(tableName, id, changes) {
    const record = buffer.get(tableName, id);
    if (record) {
      saveRecord(tableName, { ...record, ...changes });
    }
  }

  return {
    memberId: member.id,
    permissions: getPermissionFlags(member.permissions),
    baseStockLevels: stockLevels,
    get: buffer.get,
    listContactOrders: buffer.listContactOrders,
    hasAllOrders: contact => hasAllOrders(buffer.baseRecords, contact),
    getDailyTotals: () => buffer.dailyTotals,
    insert: insertRecord,
    mark: (tableName, id) => updateRecord(tableName, id, {}),
    upsert: skipWhenFailed(saveRecord),
    update: skipWhenFailed(updateRecord),
    remove: skipWhenFailed((tableName, id) =>
      buffer.set(tableName, id, undefined),
    ),
    setDailyTotals: skipWhenFailed(dailyTotals => {
      buffer.dailyTotals = dailyTotals;
    }),
  };
}
