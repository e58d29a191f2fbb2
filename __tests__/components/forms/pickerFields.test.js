import { fireEventAsync, screen } from '@testing-library/react-native';

import ContactField from '../../../src/components/forms/ContactField';
import DateField from '../../../src/components/forms/DateField';
import ProductPickerSheet from '../../../src/components/forms/ProductPickerSheet';
import WarehouseField from '../../../src/components/forms/WarehouseField';
import { selectDefaultWarehouseId } from '../../../src/store/selectors/warehouses';
import {
  buildContact,
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import {
  fillField,
  pressButton,
  pressReturnKey,
} from '../../support/formActions';
import { renderFields } from '../../support/renderFields';
import { renderScreen } from '../../support/renderScreen';

test('DateField takes the confirmed date', async () => {
  const { submitForm } = renderFields(<DateField />, {
    initialValues: { date: '2026-03-02' },
  });

  await pressButton('Date');
  await fireEventAsync(
    screen.getByTestId('date-picker'),
    'confirm',
    '2026-03-01',
  );

  expect(await submitForm()).toEqual({ date: '2026-03-01' });
});

test('WarehouseField remembers the selected warehouse', async () => {
  const { store } = renderFields(<WarehouseField />, {
    initialValues: { warehouseId: 'warehouse-1' },
    records: {
      warehouses: [
        buildWarehouse(),
        buildWarehouse({ id: 'warehouse-2', name: 'Yard' }),
      ],
    },
  });

  await pressButton('Warehouse');
  await pressButton('Yard');

  expect(selectDefaultWarehouseId(store.getState())).toBe('warehouse-2');
});

describe('ContactField', () => {
  async function openContactPicker() {
    const context = renderFields(<ContactField kind="customer" />, {
      initialValues: { contactId: null },
      records: {
        contacts: [
          buildContact({ balance: '500.00' }),
          buildContact({
            id: 'contact-2',
            name: 'Eastside',
            phone: '138 0013 8000',
          }),
        ],
      },
    });
    await pressButton('Customer');
    return context;
  }

  test('shows balances', async () => {
    await openContactPicker();

    expect(screen.getByText('¥500.00')).toBeOnTheScreen();
  });

  test('the return key selects the only search result', async () => {
    const { submitForm } = await openContactPicker();

    await fillField('Name, person or phone', '1380013');
    await pressReturnKey('Name, person or phone');

    expect(await submitForm()).toEqual({ contactId: 'contact-2' });
  });
});

test('ProductPickerSheet shows the stock of its warehouse', async () => {
  renderScreen(
    <ProductPickerSheet
      isVisible
      warehouseId="warehouse-2"
      onSelect={jest.fn()}
    />,
    {
      records: {
        products: [buildProduct()],
        stockLevels: [
          buildStockLevel(),
          buildStockLevel({ warehouseId: 'warehouse-2', qty: '7.000' }),
        ],
      },
    },
  );

  expect(await screen.findByText('7 sheets')).toBeOnTheScreen();
});
