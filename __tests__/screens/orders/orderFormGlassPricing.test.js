import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressReturnKey,
} from '../../support/formActions';
import {
  chooseLineOption,
  renderOrderForm,
} from '../../support/renderOrderForm';

const LARGE_CUT = {
  productId: 'product-2',
  widthMm: 1200,
  heightMm: 800,
  pieceCount: 4,
};
const SMALL_CUT = {
  productId: 'product-2',
  widthMm: 425,
  heightMm: 308,
  pieceCount: 10,
};

jest.useFakeTimers();

function renderLines(lines, company) {
  return renderOrderForm({ params: { lines }, records: { company } });
}

async function saveLines(server) {
  await pressButton('Save draft');
  return server.committedWrites[0].data.lines;
}

test('prices sheets per m² on request', async () => {
  await renderLines([{ productId: 'product-1', qty: '50' }]);

  await chooseLineOption('Clear float 6 mm', 'Price per m²');
  await fillField('Price of Clear float 6 mm', '40');

  expect(screen.getByText('223.260 m² × ¥40.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total ¥8,930.40')).toBeOnTheScreen();
});

test('restores the exact sheet price after switching to m² and back', async () => {
  await renderOrderForm();

  await chooseLineOption('Clear float 6 mm', 'Price per m²');
  await chooseLineOption('Clear float 6 mm', 'Price per sheet');

  expect(screen.getByLabelText('Total ¥180.00')).toBeOnTheScreen();
});

test('saves an m² product entered in sheets as its area', async () => {
  const { server } = await renderLines([{ productId: 'product-2' }]);

  await pressButton('sheets', 'radio');
  await fillField('Quantity of Tempered 8 mm', '50');

  expect(await saveLines(server)).toMatchObject([{ qty: '223.260' }]);
});

test('saves a cut size without a piece count as one piece', async () => {
  const { server } = await renderLines([{ productId: 'product-2' }]);

  await chooseLineOption('Tempered 8 mm', 'Cut to size');
  await fillField('Width (mm), line 1', '1200');
  await fillField('Height (mm), line 1', '800');

  expect(await saveLines(server)).toMatchObject([
    { widthMm: 1200, heightMm: 800, pieceCount: 1 },
  ]);
});

test('bills small pieces at the company’s minimum area', async () => {
  await renderLines([SMALL_CUT], { minBillableAreaM2: '0.300' });

  expect(
    screen.getByText('Billed at the minimum of 0.3 m² a piece'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total ¥240.00')).toBeOnTheScreen();
});

test('applies the price and edging to every size of the product', async () => {
  const { server } = await renderLines([LARGE_CUT, SMALL_CUT]);

  await fillField('Price of Tempered 8 mm', '75');
  await fillField('Edging per metre', '5');

  const prices = { unitPrice: '75.00', edgingPricePerM: '5.00' };
  expect(await saveLines(server)).toMatchObject([prices, prices]);
});

test('shows sizes with different prices as separate tables', async () => {
  await renderLines([LARGE_CUT, { ...SMALL_CUT, unitPrice: '95.00' }]);

  expect(screen.getAllByLabelText('Price of Tempered 8 mm')).toHaveLength(2);
});

test('adds a row with the same edging on Next from the last pieces', async () => {
  const { server } = await renderLines([
    { ...LARGE_CUT, edgingPricePerM: '5.00' },
  ]);

  await pressReturnKey('Pieces, line 1');
  await fillField('Width (mm), line 2', '600');
  await fillField('Height (mm), line 2', '400');

  expect((await saveLines(server))[1]).toMatchObject({
    widthMm: 600,
    heightMm: 400,
    edgingPricePerM: '5.00',
  });
});

test('does not save a row that was left blank', async () => {
  const { server } = await renderLines([LARGE_CUT]);

  await pressButton('Add size');

  expect(await saveLines(server)).toMatchObject([LARGE_CUT]);
});

test('removes a blank row on Next from its width', async () => {
  await renderLines([LARGE_CUT]);
  await pressButton('Add size');

  await pressReturnKey('Width (mm), line 2');

  expect(screen.queryByLabelText('Width (mm), line 2')).not.toBeOnTheScreen();
});

test.each([
  ['600', '', 'This is required.'],
  ['12', '8', 'Too small. Use mm.'],
  ['1.2', '800', 'Enter a whole number.'],
])('refuses a row of "%s" by "%s"', async (width, height, message) => {
  await renderLines([LARGE_CUT]);
  await pressButton('Add size');
  await fillField('Width (mm), line 2', width);
  await fillField('Height (mm), line 2', height);

  await pressButton('Save draft');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('removes all sizes of a product after a confirmation', async () => {
  await renderLines([LARGE_CUT, SMALL_CUT, { productId: 'product-1' }]);

  await chooseLineOption('Tempered 8 mm', 'Remove');
  await pressButton('Remove');

  expect(screen.getByLabelText('Total ¥180.00')).toBeOnTheScreen();
});

test('saves an extra charge and a note on request', async () => {
  const { server } = await renderLines([LARGE_CUT]);

  await chooseLineOption('Line 1', 'Extra charge or note');
  await fillField('Extra charge, line 1', '20');
  await fillField('Note, line 1', '2 holes');

  expect(await saveLines(server)).toMatchObject([
    { extraAmount: '20.00', note: '2 holes' },
  ]);
});
