import { TABLE_NAMES } from '../cacheSlice';
import { listChangedPrefixes } from '../table';
import { listKeys } from './listKeys';
import { createSerialExecutor } from './serialExecutor';

// Increment when the cached record shapes change; devices then load a snapshot.
const CACHE_VERSION = 1;
// The header holds the cursor. It is written last and removed first, so it
// never claims more than the chunks hold.
const HEADER_KEY = 'cache/header';
const CHUNK_KEY_PREFIX = 'cache/chunks/';
// Leaves room in a batch for the 256 chunks of one more table.
const MAX_BUFFERED_ENTRY_COUNT = 700;

function getTableKeyPrefix(tableName) {
  return `${CHUNK_KEY_PREFIX}${tableName}/`;
}

function filterTableKeys(keys, tableName) {
  const keyPrefix = getTableKeyPrefix(tableName);
  return keys.filter(key => key.startsWith(keyPrefix));
}

function serializeHeader(cache) {
  return JSON.stringify({
    version: CACHE_VERSION,
    chunkCount: TABLE_NAMES.reduce(
      (count, tableName) => count + Object.keys(cache[tableName]).length,
      0,
    ),
    fields: Object.fromEntries(
      Object.entries(cache).filter(([key]) => !TABLE_NAMES.includes(key)),
    ),
  });
}

function serializeChangedChunks(tableName, table, storedTable) {
  return listChangedPrefixes(storedTable, table).map(idPrefix => [
    `${getTableKeyPrefix(tableName)}${idPrefix}`,
    JSON.stringify(table[idPrefix]),
  ]);
}

/**
 * Stores the cache of one member, a key per chunk. No method rejects: the
 * server can always replace the cache with a snapshot. Batches stay under
 * SQLite's limit of 999 parameters.
 */
export function createCacheStorage(storage) {
  const runSerially = createSerialExecutor();
  // The cache that storage is known to hold, or null.
  let storedCache = null;

  async function removeAll() {
    storedCache = null;
    await storage.removeItem(HEADER_KEY);
    const keys = await listKeys(storage, CHUNK_KEY_PREFIX);
    for (const tableName of TABLE_NAMES) {
      await storage.removeMany(filterTableKeys(keys, tableName));
    }
  }

  async function readTable(tableName, keys) {
    const entries = await storage.getMany(filterTableKeys(keys, tableName));
    return Object.fromEntries(
      Object.entries(entries).map(([key, json]) => [
        key.slice(getTableKeyPrefix(tableName).length),
        JSON.parse(json),
      ]),
    );
  }

  async function readCache(memberId) {
    const header = JSON.parse(await storage.getItem(HEADER_KEY));
    const keys = await listKeys(storage, CHUNK_KEY_PREFIX);
    if (
      header?.version !== CACHE_VERSION ||
      header.fields.member.id !== memberId ||
      keys.length < header.chunkCount
    ) {
      return null;
    }
    const cache = header.fields;
    for (const tableName of TABLE_NAMES) {
      cache[tableName] = await readTable(tableName, keys);
    }
    return cache;
  }

  async function writeCache(cache, isSnapshot) {
    const previousCache = isSnapshot ? null : storedCache;
    // Stays null if a step fails, so that the next save rewrites everything.
    storedCache = null;
    if (!previousCache) {
      await removeAll();
    }
    // A batch is one transaction. Without its header, a stored delta would
    // count the committed writes twice until the next sync.
    const entries = [];
    for (const tableName of TABLE_NAMES) {
      entries.push(
        ...serializeChangedChunks(
          tableName,
          cache[tableName],
          previousCache?.[tableName],
        ),
      );
      if (entries.length > (previousCache ? MAX_BUFFERED_ENTRY_COUNT : 0)) {
        await storage.setMany(Object.fromEntries(entries.splice(0)));
      }
    }
    entries.push([HEADER_KEY, serializeHeader(cache)]);
    await storage.setMany(Object.fromEntries(entries));
    storedCache = cache;
  }

  function runIgnoringErrors(task) {
    return runSerially(task).catch(() => null);
  }

  return {
    /** Resolves to null, and clears storage, unless it holds a readable cache of `memberId`. */
    loadCache: memberId =>
      runIgnoringErrors(async () => {
        storedCache = await readCache(memberId).catch(() => null);
        if (!storedCache) {
          await removeAll();
        }
        return storedCache;
      }),

    saveCache: (cache, { isSnapshot }) =>
      runIgnoringErrors(() => writeCache(cache, isSnapshot)),

    clearCache: () => runIgnoringErrors(removeAll),
  };
}
