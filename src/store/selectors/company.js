import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getZonedDateTime } from '../../utils/dates';
import { getPermissionFlags } from '../../utils/permissions';
import { selectSessionMember } from '../sessionSlice';

const MS_PER_MINUTE = 60000;

export const selectCompany = state => state.cache.company;

/** Before the first sync, the member comes from the sign-in response. */
export const selectMember = state =>
  state.cache.member ?? selectSessionMember(state);

export const selectCurrency = state => selectCompany(state)?.currency ?? 'CNY';

export const selectTimeZone = state => selectCompany(state)?.timeZone;

// Every sync delivers a new permissions array; the joined string is stable.
export const selectPermissions = createSelector(
  [state => selectMember(state)?.permissions.join()],
  joinedNames => getPermissionFlags(joinedNames?.split(',')),
);

const getDateOfMinute = lruMemoize(
  (epochMinute, timeZone) =>
    getZonedDateTime(epochMinute * MS_PER_MINUTE, timeZone).date,
);

/** Returns the current date in the company's time zone. */
export const selectToday = state =>
  getDateOfMinute(
    Math.floor(Date.now() / MS_PER_MINUTE),
    selectTimeZone(state),
  );
