// Steps on the order screens. Each function takes a Device first.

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

module.exports = { fillLineQty, openOrder, pressMenuAction };
