import { HISTORY_TABLE_NAMES, pruneHistory } from './cacheBounds';
import { sessionEnded, sessionStarted, syncReceived } from './events';
import { reuseIfEqual } from './reuseIfEqual';
import { removeRecords, upsertRecords } from './table';

export const TABLE_NAMES = [
  'members',
  'warehouses',
  'products',
  'stockLevels',
  'contacts',
  ...HISTORY_TABLE_NAMES,
];

const initialState = {
  cursor: null,
  company: null,
  member: null,
  dailyTotals: [],
  // The writes that the last sync removed from the queue. After a crash they may
  // still be in the stored queue, where they would count twice.
  committedClientIds: [],
  // By table name; see pruneHistory.
  historyBoundaries: {},
  ...Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, {}])),
};

function applySyncResponse(state, { response, committedClientIds }) {
  const base = response.isSnapshot ? initialState : state;
  const cache = {
    cursor: response.cursor,
    committedClientIds,
    company: reuseIfEqual(state.company, response.company),
    member: reuseIfEqual(state.member, response.member),
    dailyTotals: reuseIfEqual(state.dailyTotals, response.dailyTotals ?? []),
    historyBoundaries: {},
  };

  // Ids are UUIDs, so a deleted id matches a record of one table at most.
  const deletedIds = response.deletedRecords.map(({ id }) => id);
  TABLE_NAMES.forEach(tableName => {
    cache[tableName] = upsertRecords(
      removeRecords(base[tableName], deletedIds),
      response[tableName],
    );
  });

  HISTORY_TABLE_NAMES.forEach(tableName => {
    const { table, boundary } = pruneHistory(
      tableName,
      {
        table: cache[tableName],
        boundary: base.historyBoundaries[tableName] ?? null,
      },
      response[tableName],
    );
    cache[tableName] = table;
    cache.historyBoundaries[tableName] = boundary;
  });
  return cache;
}

// Not createSlice: Immer would traverse and freeze every record of a snapshot.
export function cacheReducer(state = initialState, action) {
  switch (action.type) {
    case sessionStarted.type:
      return action.payload.cache ?? initialState;
    case sessionEnded.type:
      return initialState;
    case syncReceived.type:
      return applySyncResponse(state, action.payload);
    default:
      return state;
  }
}

export const selectSyncCursor = state => state.cache.cursor;
export const selectIsFirstLoad = state => state.cache.cursor === null;
export const selectCachedTable = (state, tableName) => state.cache[tableName];

export function selectHistoryBoundary(state, tableName) {
  return state.cache.historyBoundaries[tableName] ?? null;
}
