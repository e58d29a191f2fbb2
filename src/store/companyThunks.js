import { v4 as createUuid } from 'uuid';

import { requestSync } from './syncThunks';

// Company and team changes bypass the queue: they need a connection and reject with an ApiError.

/** Resolves once the cache has the change, or the sync that fetches it has failed. */
function sendChange(method, url, body) {
  return async (dispatch, getState, { apiClient }) => {
    const data = { clientId: createUuid(), ...body };
    await apiClient.request({ method, url, data });
    await dispatch(requestSync());
  };
}

export function inviteMember(body) {
  return sendChange('post', '/members/invite', body);
}

export function updateMember(memberId, changes) {
  return sendChange('patch', `/members/${memberId}`, changes);
}

export function updateCompany(companyId, changes) {
  return sendChange('patch', `/companies/${companyId}`, changes);
}
