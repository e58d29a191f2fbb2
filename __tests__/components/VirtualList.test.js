import { act, render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { Text } from 'react-native';

import VirtualList from '../../src/components/VirtualList';

jest.useFakeTimers();

const RECORDS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

function buildList(records, mode = 'visible') {
  return (
    <Activity mode={mode}>
      <VirtualList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <Text>{item.id}</Text>}
      />
    </Activity>
  );
}

function renderList() {
  render(buildList(RECORDS));
  act(() => jest.runOnlyPendingTimers());
}

function findLayoutHandler(element) {
  return typeof element.type === 'string' && element.props.onLayout
    ? element.props.onLayout
    : findLayoutHandler(element.parent);
}

test('ignores the layout event of a row that was removed meanwhile', () => {
  renderList();
  const handleLayout = findLayoutHandler(screen.getByText('third'));
  screen.rerender(buildList(RECORDS.slice(0, 1)));

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } }),
  ).not.toThrow();
});

test.each([
  ['removed', ['first']],
  ['added', ['first', 'second', 'third', 'fourth']],
])('follows rows that were %s while its tab was hidden', (change, ids) => {
  renderList();
  screen.rerender(buildList(RECORDS, 'hidden'));

  screen.rerender(buildList(ids.map(id => ({ id }))));

  expect(screen.getAllByRole('text').map(row => row.props.children)).toEqual(
    ids,
  );
});
