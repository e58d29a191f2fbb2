import { screen } from '@testing-library/react-native';

import ToDoScreen from '../../../src/screens/home/ToDoScreen';
import {
  buildContact,
  buildOrder,
  buildProduct,
} from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

function renderToDos(params) {
  renderScreen(<ToDoScreen />, {
    role: 'warehouse',
    params,
    records: {
      products: [buildProduct()],
      contacts: [
        buildContact(),
        buildContact({
          id: 'contact-2',
          kind: 'supplier',
          name: 'Northern Float',
        }),
      ],
      orders: [
        buildOrder(),
        buildOrder({
          id: 'order-2',
          kind: 'purchase',
          number: 'PO-20260302-007',
          contactId: 'contact-2',
        }),
      ],
    },
  });
}

function listToDoTexts() {
  return screen
    .getAllByText(/^(Ship|Receive) /)
    .map(text => text.props.children);
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('the type param selects its to-dos', () => {
  renderToDos({ type: 'receive' });

  expect(listToDoTexts()).toEqual(['Receive PO-20260302-007']);
});

test('a type without to-dos lists every type', () => {
  renderToDos({ type: 'recount' });

  expect(listToDoTexts()).toEqual([
    'Ship SO-20260302-001',
    'Receive PO-20260302-007',
  ]);
});

test.each(['northern', '007'])('the query "%s" finds an order', async query => {
  renderToDos();

  await fillField('Name or order number', query);

  expect(listToDoTexts()).toEqual(['Receive PO-20260302-007']);
});

test('a pressed order opens beside the list on a tablet', async () => {
  setWindowWidth(TABLET_WIDTH);
  renderToDos();

  await pressButton('Northern Float');

  expect(
    screen.getByRole('heading', { name: 'PO-20260302-007' }),
  ).toBeOnTheScreen();
});

test('says so when nothing is waiting', () => {
  renderScreen(<ToDoScreen />);

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});
