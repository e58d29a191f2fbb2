import { listChangedPrefixes } from '../table';
import { listKeys } from './listKeys';

function getKeyPrefix(memberId) {
  return `drafts/${memberId}/`;
}

/** Returns {draftKey, clientId, chunk} for each draft that has a chunk at `idPrefix`. */
function listChunks(drafts, idPrefix) {
  return Object.entries(drafts)
    .filter(([, { table }]) => table[idPrefix])
    .map(([draftKey, { clientId, table }]) => ({
      draftKey,
      clientId,
      chunk: table[idPrefix],
    }));
}

/**
 * Stores a member's drafts, a key per id prefix. A keystroke thus rewrites a 256th of a stock
 * count, and no count approaches Android's row size limit. Calls must not overlap.
 */
export function createDraftStorage(storage) {
  // What storage is known to hold, so that a save also repeats the changes of a failed one.
  const storedDraftsByMemberId = new Map();

  async function readDrafts(memberId) {
    const keyPrefix = getKeyPrefix(memberId);
    const entries = await storage.getMany(await listKeys(storage, keyPrefix));
    const drafts = {};
    for (const [key, json] of Object.entries(entries)) {
      for (const { draftKey, clientId, chunk } of JSON.parse(json)) {
        drafts[draftKey] ??= { clientId, table: {} };
        drafts[draftKey].table[key.slice(keyPrefix.length)] = chunk;
      }
    }
    storedDraftsByMemberId.set(memberId, drafts);
    return drafts;
  }

  async function writeDrafts(memberId, drafts) {
    const keyPrefix = getKeyPrefix(memberId);
    const storedDrafts = storedDraftsByMemberId.get(memberId);
    // After a failed read, the stored chunks must not mix with those of a new draft.
    if (!storedDrafts) {
      await storage.removeMany(await listKeys(storage, keyPrefix));
    }
    const entries = Object.keys({ ...storedDrafts, ...drafts })
      .flatMap(key =>
        listChangedPrefixes(storedDrafts?.[key]?.table, drafts[key]?.table),
      )
      .map(idPrefix => [
        `${keyPrefix}${idPrefix}`,
        JSON.stringify(listChunks(drafts, idPrefix)),
      ]);
    await storage.setMany(Object.fromEntries(entries));
    storedDraftsByMemberId.set(memberId, drafts);
  }

  return { readDrafts, writeDrafts };
}
