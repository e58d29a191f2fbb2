import { screen } from '@testing-library/react-native';

import ProductPickerSheet from '../../../src/components/forms/ProductPickerSheet';
import ProductFormScreen from '../../../src/screens/products/ProductFormScreen';
import ProductsScreen from '../../../src/screens/products/ProductsScreen';
import CodeScanScreen from '../../../src/screens/scan/CodeScanScreen';
import { buildProduct } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { scanFrame } from '../../support/scanActions';

async function scanFrom(element, code, productFields) {
  const result = renderScreen(element, {
    records: { products: [buildProduct(productFields)] },
    destinations: { CodeScan: CodeScanScreen },
  });
  await pressButton('Scan a code');
  await scanFrame(code);
  return result;
}

test('fills the barcode field of the product form', async () => {
  await scanFrom(<ProductFormScreen />, '4006381333931');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
});

describe('product search', () => {
  test('opens the scanned product', async () => {
    const { getCurrentRoute } = await scanFrom(<ProductsScreen />, 'cl-6-2440');

    expect(getCurrentRoute()).toEqual({
      name: 'ProductDetail',
      params: { productId: 'product-1' },
    });
  });

  test('offers the product form for an unknown code', async () => {
    const { getCurrentRoute } = await scanFrom(<ProductsScreen />, '12345670');

    await pressButton('Create product');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ProductForm',
      params: { barcode: '12345670' },
    });
  });
});

describe('product picker', () => {
  const buildPicker = props => (
    <ProductPickerSheet isVisible onClose={jest.fn()} {...props} />
  );

  test('selects the scanned product', async () => {
    const onSelect = jest.fn();

    await scanFrom(buildPicker({ onSelect }), '6901234567892');

    expect(onSelect.mock.calls).toMatchObject([[{ id: 'product-1' }]]);
  });

  test('closes before the scanner opens', async () => {
    const onClose = jest.fn();
    renderScreen(buildPicker({ onClose }));

    await pressButton('Scan a code');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('refuses an archived product', async () => {
    await scanFrom(buildPicker(), '6901234567892', { archived: true });

    expect(
      screen.getByText(
        '“Clear float 6 mm” is archived. The owner can restore it.',
      ),
    ).toBeOnTheScreen();
  });

  test('refuses a product that filterProduct excludes', async () => {
    await scanFrom(buildPicker({ filterProduct: () => false }), 'CL-6-2440');

    expect(
      screen.getByText('“Clear float 6 mm” can’t be used here.'),
    ).toBeOnTheScreen();
  });
});
