import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { searchRecords } from '../../utils/textSearch';
import { getRecord } from '../table';
import { selectPermissions } from './company';
import { selectOrdersToFulfill } from './orders';
import { selectRecords } from './records';
import { selectLevelsNeedingRecount, selectLevelsWithoutCost } from './stock';

const buildGroup = weakMapMemoize((records, type) => ({
  type,
  toDos: records.map(record => ({ id: `${type}:${record.id}`, type, record })),
}));

/**
 * Returns the role's non-empty groups as {type, toDos}. A to-do is {id, type, record},
 * where `record` is an order or a stock level.
 */
export const selectToDoGroups = createSelector(
  [
    state => selectOrdersToFulfill(state, 'sale'),
    state => selectOrdersToFulfill(state, 'purchase'),
    state =>
      selectPermissions(state).canManageStock &&
      selectLevelsNeedingRecount(state),
    state =>
      selectPermissions(state).canManageCompany &&
      selectLevelsWithoutCost(state),
  ],
  (ship, receive, recount, missingCost) =>
    Object.entries({ ship, receive, recount, missingCost })
      .filter(([, records]) => records && records.length > 0)
      .map(([type, records]) => buildGroup(records, type)),
);

const selectSearchTextGetter = createSelector(
  [
    state => selectRecords(state).contacts,
    state => selectRecords(state).products,
  ],
  (contacts, products) =>
    ({ record }) => {
      const contact = getRecord(contacts, record.contactId);
      const product = getRecord(products, record.productId);
      return [record.number, contact?.name, product?.name, product?.sku].join(
        ' ',
      );
    },
);

/** (state, type, query): the to-dos that match `query`, of every type without `type`. */
export const selectMatchingToDos = createSelector(
  [
    selectToDoGroups,
    selectSearchTextGetter,
    (state, type) => type,
    (state, type, query) => query,
  ],
  (groups, getSearchText, type, query) => {
    const toDos = groups
      .filter(group => !type || group.type === type)
      .flatMap(group => group.toDos);
    return searchRecords(toDos, query, getSearchText);
  },
);
