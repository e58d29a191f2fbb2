import { getWriteType } from '../writes/writeTypes';
import { listKeys } from './listKeys';
import { createSerialExecutor } from './serialExecutor';

/**
 * The function at index N converts a write of version N + 1 to version N + 2.
 * Append one whenever the stored form of a write or of a payload changes.
 */
const WRITE_MIGRATIONS = [];

function getKeyPrefix(memberId) {
  return `queue/${memberId}/`;
}

function getKey({ memberId, clientId }) {
  return `${getKeyPrefix(memberId)}${clientId}`;
}

/**
 * Stores each write under its own key as {version, write}. A long queue thus
 * stays under Android's row size limit, and an unreadable entry is never
 * overwritten and does not affect the others.
 */
export function createQueueStorage(storage, migrations = WRITE_MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const runSerially = createSerialExecutor();
  let lastSequence = 0;

  async function readWrite(key) {
    const { version, write } = JSON.parse(await storage.getItem(key));
    if (!(version >= 1 && version <= currentVersion)) {
      throw new Error(`${key} has the unsupported version ${version}`);
    }
    const migratedWrite = migrations
      .slice(version - 1)
      .reduce((result, migrate) => migrate(result), write);
    // Throws if this version of the app cannot send the write.
    getWriteType(migratedWrite.type).buildRequest(migratedWrite);
    return migratedWrite;
  }

  async function readQueue(memberId, committedClientIds) {
    await Promise.allSettled(
      committedClientIds.map(clientId =>
        storage.removeItem(getKey({ memberId, clientId })),
      ),
    );
    const keys = await listKeys(storage, getKeyPrefix(memberId));
    const results = await Promise.all(
      keys.map(key => readWrite(key).catch(() => null)),
    );
    const writes = results
      .filter(Boolean)
      .sort((first, second) => first.sequence - second.sequence);
    lastSequence = Math.max(
      lastSequence,
      ...writes.map(({ sequence }) => sequence),
    );
    return { writes, hasUnreadableWrites: writes.length < keys.length };
  }

  return {
    /** First removes the writes of `committedClientIds`, which the cache includes. */
    loadQueue: (memberId, committedClientIds = []) =>
      runSerially(() => readQueue(memberId, committedClientIds)).catch(() => ({
        writes: [],
        hasUnreadableWrites: true,
      })),

    /** Strictly increasing, even if the device's clock is set back. */
    issueSequence() {
      lastSequence = Math.max(Date.now(), lastSequence + 1);
      return lastSequence;
    },

    saveWrite: write =>
      runSerially(() =>
        storage.setItem(
          getKey(write),
          JSON.stringify({ version: currentVersion, write }),
        ),
      ),

    removeWrite: write => runSerially(() => storage.removeItem(getKey(write))),
  };
}
