import { BY_NAME, BY_NEWEST_CREATION } from '../../src/store/sortOrders';
import { removeRecords, upsertRecords } from '../../src/store/table';
import { createSortedList, createTableIndex } from '../../src/store/tableIndex';

const table = upsertRecords({}, [
  { id: 'a1', kind: 'customer', name: 'Beta' },
  { id: 'b1', kind: 'customer', name: 'alpha' },
  { id: 'c1', kind: 'supplier', name: 'Gamma' },
]);

function createPopulatedIndex(initialTable = table) {
  const findRecords = createTableIndex(record => [record.kind], BY_NAME);
  findRecords(initialTable, 'customer');
  return findRecords;
}

const listNames = records => records.map(record => record.name);

test('lists the records of a key in sort order', () => {
  expect(listNames(createPopulatedIndex()(table, 'customer'))).toEqual([
    'alpha',
    'Beta',
  ]);
});

test('drops a record whose key changed', () => {
  const nextTable = upsertRecords(table, [
    { id: 'a1', kind: 'supplier', name: 'Beta' },
  ]);

  expect(listNames(createPopulatedIndex()(nextTable, 'customer'))).toEqual([
    'alpha',
  ]);
});

test('drops a removed record', () => {
  expect(
    createPopulatedIndex()(removeRecords(table, ['c1']), 'supplier'),
  ).toEqual([]);
});

test('retains nothing once the table is cleared', () => {
  expect(createPopulatedIndex()({}, 'customer')).toEqual([]);
});

test('inserts a record into a long list at its sorted position', () => {
  const longTable = upsertRecords(
    {},
    Array.from({ length: 40 }, (_, index) => ({
      id: `${index}`,
      kind: 'customer',
      name: `Shop ${index * 2}`,
    })),
  );
  const nextTable = upsertRecords(longTable, [
    { id: 'new', kind: 'customer', name: 'Shop 9' },
  ]);

  const records = createPopulatedIndex(longTable)(nextTable, 'customer');

  expect(listNames(records.slice(4, 7))).toEqual([
    'Shop 8',
    'Shop 9',
    'Shop 10',
  ]);
});

test('a list keeps its identity when another key changes', () => {
  const findRecords = createPopulatedIndex();
  const customers = findRecords(table, 'customer');

  expect(findRecords(removeRecords(table, ['c1']), 'customer')).toBe(customers);
});

describe('a long descending list', () => {
  const records = Array.from({ length: 40 }, (_, index) => ({
    id: `${10 + index * 2}`,
    createdAt: `20${10 + index * 2}`,
  }));
  const longTable = upsertRecords({}, records);

  function listIdsAfterChange(nextTable) {
    const listRecords = createSortedList(BY_NEWEST_CREATION);
    listRecords(longTable);
    return listRecords(nextTable).map(({ id }) => id);
  }

  test('gains a record at its sorted position', () => {
    const nextTable = upsertRecords(longTable, [
      { id: 'new', createdAt: '2085' },
    ]);

    expect(listIdsAfterChange(nextTable).slice(0, 4)).toEqual([
      '88',
      '86',
      'new',
      '84',
    ]);
  });

  test('loses many records at once', () => {
    const removedIds = records.slice(2).map(({ id }) => id);

    expect(listIdsAfterChange(removeRecords(longTable, removedIds))).toEqual([
      '12',
      '10',
    ]);
  });
});
