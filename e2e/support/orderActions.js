// Steps on the order screens. Each function takes a Device first.

const { expect } = require('@playwright/test');

/** From a tab screen, opens the detail of `order` through its list. */
async function openOrder(device, order) {
  await device.openRoute(order.kind === 'sale' ? 'Sales' : 'Purchases');
  await device.page.getByRole('button', { name: order.number }).click();
  await device.page.getByRole('heading', { name: order.number }).waitFor();
}

async function pressMenuAction(device, name) {
  await device.pressButton(device.t('common.moreActions'));
  await device.pressButton(name);
}

function fillLineQty(device, productName, qty) {
  return device.fillField(
    device.t('fulfillment.qtyLabel', { name: productName }),
    qty,
  );
}

async function fulfillRemainder(device, openLabel, submitLabel) {
  await device.pressButton(openLabel);
  await device.pressButton(submitLabel);
  await device.getText('Completed').waitFor();
}

function receiveOrder(device) {
  return fulfillRemainder(device, 'Receive', 'Receive into stock');
}

function shipOrder(device) {
  return fulfillRemainder(device, 'Ship', 'Confirm shipment');
}

/** From an order's detail, opens a product and asserts its stock and average cost. */
async function expectStock(device, productName, qty, avgCost) {
  await device.pressButton('Back');
  await device.openRoute('Products');
  await device.pressButton(productName);
  await expect(
    device.getText('On hand').locator('..').getByText(qty, { exact: true }),
  ).toBeVisible();
  await expect(device.getText('Average cost').locator('..')).toContainText(
    avgCost,
  );
}

module.exports = {
  expectStock,
  fillLineQty,
  openOrder,
  pressMenuAction,
  receiveOrder,
  shipOrder,
};
