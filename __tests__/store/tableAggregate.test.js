import { removeRecords, upsertRecords } from '../../src/store/table';
import {
  createMoneyTotal,
  createRecordCounter,
  createValueSet,
} from '../../src/store/tableAggregate';

const table = upsertRecords({}, [
  { id: 'a1', category: 'Float', amount: '0.10' },
  { id: 'b1', category: 'Float', amount: '0.20' },
  { id: 'c1', category: 'Mirror', amount: '5.00' },
  { id: 'd1', category: null, amount: null },
]);

function aggregateAfterChange(getAggregate, nextTable) {
  getAggregate(table);
  return getAggregate(nextTable);
}

describe('a value set', () => {
  const createCategorySet = () => createValueSet(record => record.category);

  test('keeps its identity while another record has the removed value', () => {
    const getCategories = createCategorySet();
    const categories = getCategories(table);

    expect(getCategories(removeRecords(table, ['a1']))).toBe(categories);
  });

  test('loses a value with its last record', () => {
    const nextTable = removeRecords(table, ['c1']);

    expect(aggregateAfterChange(createCategorySet(), nextTable)).toEqual(
      new Set(['Float']),
    );
  });

  test('follows a change that keeps its size', () => {
    const nextTable = upsertRecords(table, [{ id: 'c1', category: 'Tinted' }]);

    expect(aggregateAfterChange(createCategorySet(), nextTable)).toEqual(
      new Set(['Float', 'Tinted']),
    );
  });
});

test('a counter drops a record that stops matching', () => {
  const countFloat = createRecordCounter(record => record.category === 'Float');
  const nextTable = upsertRecords(table, [{ id: 'a1', category: 'Mirror' }]);

  expect(aggregateAfterChange(countFloat, nextTable)).toBe(1);
});

test('a money total replaces the amount of a changed record', () => {
  const sumAmounts = createMoneyTotal(record => record.amount);
  const nextTable = upsertRecords(table, [{ id: 'c1', amount: '1.00' }]);

  expect(aggregateAfterChange(sumAmounts, nextTable)).toBe('1.30');
});
