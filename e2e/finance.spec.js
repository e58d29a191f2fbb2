const {
  createDebtor,
  createReceipt,
  openCustomer,
  selectTab,
} = require('./support/finance');
const { expect, test } = require('./support/fixtures');
const { createSupplier } = require('./support/records');

async function getBalance({ api }, contact) {
  return (await api.get(`/contacts/${contact.id}`)).balance;
}

function getOrders({ api }, orders) {
  return Promise.all(orders.map(({ id }) => api.get(`/orders/${id}`)));
}

async function enterReceipt(device, customer, amount) {
  await openCustomer(device, customer.name);
  await device.pressButton('Record receipt');
  await device.fillField('Amount', amount);
}

async function saveEntry(device, kindName) {
  await device.pressButton('Save');
  await device.getText(`${kindName} recorded`).waitFor();
}

test('a receipt of 400.00 on a sale of 900.00 leaves a balance of 500.00', async ({
  openDevice,
  owner,
}) => {
  const { customer } = await createDebtor(owner, [{ total: '900.00' }]);
  const device = await openDevice({ account: owner });

  await enterReceipt(device, customer, '400');
  await saveEntry(device, 'Receipt');

  await expect(device.getText('Owes you')).toBeVisible();
  await expect(device.getText('¥500.00')).toBeVisible();
  expect(await getBalance(owner, customer)).toBe('500.00');
});

test('an overpayment settles the order, and its excess becomes credit', async ({
  openDevice,
  owner,
}) => {
  const { customer, orders } = await createDebtor(owner, [{ total: '900.00' }]);
  const device = await openDevice({ account: owner });
  await openCustomer(device, customer.name);
  await device.pressButton(orders[0].number);
  await device.pressButton('Record receipt');
  await device.fillField('Amount', '1000');
  await device.pressButton('Save');
  await expect(device.getText('Only ¥900.00 is outstanding.')).toBeVisible();

  await device.page
    .getByLabel('Keep the extra ¥100.00 as a prepayment')
    .click();
  await saveEntry(device, 'Receipt');

  expect(await owner.api.get(`/contacts/${customer.id}`)).toMatchObject({
    balance: '-100.00',
    availableCredit: '100.00',
  });
});

test('one receipt pays several orders, oldest first', async ({
  openDevice,
  owner,
}) => {
  const { customer, orders } = await createDebtor(owner, [
    { total: '450.00', date: '2026-03-02' },
    { total: '300.00', date: '2026-03-01' },
  ]);
  const device = await openDevice({ account: owner });

  await enterReceipt(device, customer, '500');
  await expect(device.getText('¥250.00 left')).toBeVisible();
  await saveEntry(device, 'Receipt');

  expect(await getOrders(owner, orders)).toMatchObject([
    { outstandingAmount: '250.00' },
    { outstandingAmount: '0.00' },
  ]);
});

test('a sales clerk settles 20,050.00 with 20,000.00 and a round-off', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const { customer, orders } = await createDebtor(owner, [
    { total: '20050.00' },
  ]);
  const device = await openDevice({ account: await createEmployee('sales') });

  await enterReceipt(device, customer, '20000');
  await device.pressButton('Round off ¥50.00');
  await saveEntry(device, 'Receipt');

  await expect(device.getText('Nothing owed')).toBeVisible();
  expect(await getOrders(owner, orders)).toMatchObject([
    { paid: '20000.00', discountAmount: '50.00' },
  ]);
});

test('a voided receipt stays listed and leaves the totals and the balance', async ({
  openDevice,
  owner,
}) => {
  const { customer } = await createDebtor(owner, [{ total: '900.00' }]);
  await createReceipt(owner, customer, { amount: '400.00' });
  const device = await openDevice({ account: owner });
  await device.openRoute('Finance');

  await device.pressButton(customer.name);
  await device.pressButton('Void entry');
  await device.fillField('Reason', 'Wrong customer');
  await device.pressButton('Void entry');
  await device.getText('Voided by').waitFor();
  await device.pressButton('Close');

  await expect(device.getButton(customer.name)).toContainText('Void');
  await expect(device.getText('Money in').locator('..')).toContainText('¥0.00');
  expect(await getBalance(owner, customer)).toBe('900.00');
});

test('a refund lowers the credit of a customer', async ({
  openDevice,
  owner,
}) => {
  const { customer } = await createDebtor(owner, []);
  await createReceipt(owner, customer, {
    amount: '500.00',
    isPrepayment: true,
  });
  const device = await openDevice({ account: owner });
  await openCustomer(device, customer.name);

  await device.pressButton('More actions');
  await device.pressButton('Record refund');
  await device.fillField('Amount', '200');
  await saveEntry(device, 'Refund');

  expect(await getBalance(owner, customer)).toBe('-300.00');
});

test('a purchaser pays a supplier from the Finance tab', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const supplier = await createSupplier(owner, { openingBalance: '6000.00' });
  const device = await openDevice({
    account: await createEmployee('purchaser'),
  });
  await device.openRoute('Finance');

  await device.pressButton('Record first payment');
  await device.pressButton('Supplier');
  await device.pressButton(supplier.name);
  await device.fillField('Amount', '2500');
  await saveEntry(device, 'Payment');

  await selectTab(device, 'Payables');
  await expect(device.getButton(supplier.name)).toContainText('¥3,500.00');
});

test('a receipt recorded offline reaches the statement after reconnecting', async ({
  openDevice,
  owner,
}) => {
  const { customer } = await createDebtor(owner, [{ total: '900.00' }]);
  const device = await openDevice({ account: owner });
  await device.setOffline(true);
  await enterReceipt(device, customer, '400');
  await device.pressButton('Save');
  await device.pressButton('Statement');
  await device.getButton('Retry').waitFor();

  await device.setOffline(false);

  await expect(device.getText('Balance ¥500.00')).toBeVisible();
});

test('a statement is shared as a PDF', async ({ openDevice, owner }) => {
  const { customer } = await createDebtor(owner, [{ total: '900.00' }]);
  const device = await openDevice({ account: owner });
  await openCustomer(device, customer.name);

  await device.pressButton('Statement');
  await device.pressButton('Share statement');
  const { fileName } = await device.shareFile('Share PDF');

  expect(fileName).toMatch(/\.pdf$/);
});
