import { screen } from '@testing-library/react-native';

import MovementRow from '../../../src/components/stock/MovementRow';
import { buildMovement, buildProduct } from '../../support/factories';
import { renderScreen } from '../../support/renderScreen';

function renderMovement(fields) {
  return renderScreen(<MovementRow movement={buildMovement(fields)} />, {
    records: { products: [buildProduct()] },
  });
}

test.each([
  ['purchase', '5.000', 'Received'],
  ['sale', '-5.000', 'Shipped'],
  ['scan', '5.000', 'Stock in'],
  ['scan', '-5.000', 'Stock out'],
  ['transfer', '-5.000', 'Transfer'],
  ['count', '5.000', 'Count gain'],
  ['count', '-5.000', 'Count loss'],
  ['sale_return', '5.000', 'Customer return'],
  ['purchase_return', '-5.000', 'Supplier return'],
  ['breakage', '-5.000', 'Breakage'],
  ['revaluation', '0.000', 'Cost correction'],
  ['conversion', '5.000', 'From opened sheets'],
  ['conversion', '-5.000', 'Opened for cutting'],
  ['opening', '5.000', 'Opening stock'],
])(
  'titles sourceType %s with qty %s "%s"',
  (sourceType, qty, expectedTitle) => {
    renderMovement({ sourceType, qty });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('titles a reversal by the movement that it reverses', () => {
  renderMovement({
    sourceType: 'scan',
    qty: '-5.000',
    reversesId: 'movement-0',
  });

  expect(screen.getByText('Reversal: Stock in')).toBeOnTheScreen();
});

test('shows a transfer without a sign', () => {
  renderMovement({ sourceType: 'transfer', qty: '-15.000' });

  expect(screen.getByText('15')).toBeOnTheScreen();
});
