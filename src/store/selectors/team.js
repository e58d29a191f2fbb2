import { createSelector } from '@reduxjs/toolkit';

import { getMemberStatus, MEMBER_STATUSES } from '../../utils/members';
import { BY_NAME } from '../sortOrders';
import { createSortedList } from '../tableIndex';
import { selectRecordById } from './records';

const listMembers = createSortedList(BY_NAME);

export const selectMembers = state => listMembers(state.cache.members);

export const selectMemberById = (state, memberId) =>
  selectRecordById(state, 'members', memberId);

export const selectMembersByStatus = createSelector([selectMembers], members =>
  MEMBER_STATUSES.flatMap(status =>
    members.filter(member => getMemberStatus(member) === status),
  ),
);
