import { createDraftStorage } from './draftStorage';
import { createSerialExecutor } from './serialExecutor';

const SESSION_KEY = 'session';
const PREFERENCES_KEY = 'preferences';

/**
 * Stores the session, preferences and drafts. An unreadable value
 * loads as null, and a failed save is repeated by the next change of its slice.
 */
export function createSettingsStorage(storage) {
  const runSerially = createSerialExecutor();
  const { readDrafts, writeDrafts } = createDraftStorage(storage);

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
    loadDrafts: memberId =>
      runSerially(() => readDrafts(memberId)).catch(() => null),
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
        runSerially(() => writeDrafts(memberId, drafts)).catch(() => {});
      }
    },
  };
}
