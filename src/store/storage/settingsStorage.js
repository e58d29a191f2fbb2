import { createSerialExecutor } from './serialExecutor';

const SESSION_KEY = 'session';
const PREFERENCES_KEY = 'preferences';

function getDraftsKey(memberId) {
  return `drafts/${memberId}`;
}

/**
 * Stores the small slices: session, preferences and drafts. An unreadable value
 * loads as null, and a failed save is repeated by the next change of its slice.
 */
export function createSettingsStorage(storage) {
  const runSerially = createSerialExecutor();

  function loadValue(key) {
    return runSerially(() => storage.getItem(key))
      .then(JSON.parse)
      .catch(() => null);
  }

  function saveValue(key, value) {
    runSerially(() => storage.setItem(key, JSON.stringify(value))).catch(
      () => {},
    );
  }

  function saveSession({ token, email, members, memberId, lastMemberId }) {
    if (!token) {
      // Sign-out must remove the token even if storage is too full for a save.
      runSerially(() => storage.removeItem(SESSION_KEY)).catch(() => {});
    }
    saveValue(SESSION_KEY, { token, email, members, memberId, lastMemberId });
  }

  return {
    loadSession: () => loadValue(SESSION_KEY),
    loadPreferences: () => loadValue(PREFERENCES_KEY),
    loadDrafts: memberId => loadValue(getDraftsKey(memberId)),
    waitForSaves: () => runSerially(() => {}),

    saveChangedSlices({ session, preferences, drafts }, previousState) {
      const { memberId } = session;
      // Restoring changes the slices to what storage already holds.
      if (previousState.session.status === 'restoring') {
        return;
      }
      if (session !== previousState.session) {
        saveSession(session);
      }
      if (preferences !== previousState.preferences) {
        saveValue(PREFERENCES_KEY, preferences);
      }
      const isSameMember = memberId === previousState.session.memberId;
      if (memberId && isSameMember && drafts !== previousState.drafts) {
        saveValue(getDraftsKey(memberId), drafts);
      }
    },
  };
}
