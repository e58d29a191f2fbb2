import { BY_NAME } from '../sortOrders';
import { createSortedList } from '../tableIndex';
import { selectRecordById } from './records';

const listMembers = createSortedList(BY_NAME);

export const selectMembers = state => listMembers(state.cache.members);

export const selectMemberById = (state, memberId) =>
  selectRecordById(state, 'members', memberId);
