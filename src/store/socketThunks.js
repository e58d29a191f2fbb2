import { connectCompanySocket } from '../api/companySocket';
import { selectSyncCursor } from './cacheSlice';
import { requestSync } from './syncThunks';

/** Syncs whenever the socket reports a change or may have missed one. Returns disconnect(). */
export function connectSyncSocket({ apiUrl, token, companyId }) {
  return (dispatch, getState) => {
    const triggerSync = () => dispatch(requestSync());
    return connectCompanySocket({
      apiUrl,
      token,
      companyId,
      onJoin: triggerSync,
      // The server closes the socket of a deactivated member, whose sync gets 401.
      onDisconnect: triggerSync,
      onRecordChanged: cursor => {
        if (cursor !== selectSyncCursor(getState())) {
          triggerSync();
        }
      },
    });
  };
}
