import { createSelector } from '@reduxjs/toolkit';
import { getToday } from '../../utils/dates';
import { getPermissionFlags } from '../../utils/permissions';
import { selectSessionMember } from '../sessionSlice';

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

export const selectAreBalancesMasked = state =>
  state.preferences.areCostsMasked;

/** The preference belongs to the device, and a role without costs has no cost toggle. */
export const selectAreCostsMasked = state =>
  state.preferences.areCostsMasked && selectPermissions(state).canViewCosts;

/** Returns the current date in the company's time zone. */
export const selectToday = state => getToday(selectTimeZone(state));
