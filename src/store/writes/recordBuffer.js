import { findContactOrders } from '../recordIndexes';
import { reuseIfEqual } from '../reuseIfEqual';
import { BY_OLDEST_DATE } from '../sortOrders';
import { getRecord, removeRecords, upsertRecords } from '../table';
import { sortRecords } from '../tableIndex';

function commitTable(table, changesById, previousTable) {
  const removedIds = [...changesById.keys()].filter(id => !changesById.get(id));
  const savedRecords = [...changesById.values()]
    .filter(Boolean)
    .map(record => reuseIfEqual(getRecord(previousTable, record.id), record));
  return upsertRecords(removeRecords(table, removedIds), savedRecords);
}

/**
 * Collects changes to `baseRecords`, which has the shape of state.cache, so
 * that each table is copied once however many writes change it.
 */
export function createRecordBuffer(baseRecords) {
  const changesByTable = new Map();

  const buffer = {
    baseRecords,
    dailyTotals: baseRecords.dailyTotals,

    get(tableName, id) {
      const changesById = changesByTable.get(tableName);
      return changesById?.has(id)
        ? changesById.get(id)
        : getRecord(baseRecords[tableName], id);
    },

    /** An undefined `record` removes the record with that id. */
    set(tableName, id, record) {
      if (!changesByTable.has(tableName)) {
        changesByTable.set(tableName, new Map());
      }
      changesByTable.get(tableName).set(id, record);
    },

    /** Returns the orders oldest first, which is how money is applied. */
    listContactOrders(contactId) {
      const candidateIds = new Set([
        ...findContactOrders(baseRecords.orders, contactId).map(
          order => order.id,
        ),
        ...(changesByTable.get('orders')?.keys() ?? []),
      ]);
      const orders = [...candidateIds]
        .map(id => buffer.get('orders', id))
        .filter(order => order?.contactId === contactId);
      return sortRecords(orders, BY_OLDEST_DATE);
    },

    /** Returns the changed records. Those equal to one in `previousRecords` keep its identity. */
    commit(previousRecords) {
      const records = { ...baseRecords, dailyTotals: buffer.dailyTotals };
      changesByTable.forEach((changesById, tableName) => {
        records[tableName] = commitTable(
          baseRecords[tableName],
          changesById,
          previousRecords[tableName],
        );
      });
      return records;
    },
  };
  return buffer;
}
