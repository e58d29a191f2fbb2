import { sumMoney } from '../../utils/decimal';
import { getPermissionFlags } from '../../utils/permissions';
import { getRecord, removeRecords, upsertRecords } from '../table';

/**
 * Returns the object through which `write` changes `baseRecords`, which has the
 * shape of state.cache and is not mutated. For a failed write, only insert and
 * mark take effect, so its records are listed and no figure changes.
 */
export function createOverlay(baseRecords, write) {
  const isFailed = write.status === 'failed';
  const records = { ...baseRecords };
  const get = (tableName, id) => getRecord(records[tableName], id);

  function saveWithStatus(tableName, changedRecords) {
    const markedRecords = changedRecords.map(record => ({
      ...record,
      syncStatus: isFailed ? 'failed' : record.syncStatus ?? 'pending',
    }));
    records[tableName] = upsertRecords(records[tableName], markedRecords);
  }

  const skipWhenFailed = effect => (isFailed ? () => {} : effect);

  return {
    records,
    permissions: getPermissionFlags(records.member.permissions),
    get,
    insert: (tableName, newRecords) =>
      saveWithStatus(
        tableName,
        newRecords.map(record => ({
          companyId: records.company.id,
          createdAt: write.createdAt,
          isLocal: true,
          ...record,
        })),
      ),
    mark: (tableName, id) => saveWithStatus(tableName, [get(tableName, id)]),
    upsert: skipWhenFailed(saveWithStatus),
    update: skipWhenFailed((tableName, id, changes) => {
      const record = get(tableName, id);
      if (record) {
        saveWithStatus(tableName, [{ ...record, ...changes }]);
      }
    }),
    remove: skipWhenFailed((tableName, id) => {
      records[tableName] = removeRecords(records[tableName], [id]);
    }),
    setDailyTotals: skipWhenFailed(dailyTotals => {
      records.dailyTotals = dailyTotals;
    }),
  };
}

/** Returns the fields of `amounts` added to those of `record`, omitting fields hidden from the role. */
export function addVisibleAmounts(record, amounts) {
  return Object.fromEntries(
    Object.entries(amounts)
      .filter(([field]) => record?.[field] !== undefined)
      .map(([field, amount]) => [field, sumMoney([record[field], amount])]),
  );
}
