const { randomUUID } = require('crypto');
const { createOwner } = require('../support/accounts');
const { createProduct, postStockIn } = require('../support/records');
const { defineScenarios } = require('../support/scenarios');

const TODAY = new Date().toISOString().slice(0, 10);

// Runs in the page. In a browser, AsyncStorage keeps its entries in IndexedDB.
function saveStorageEntries(entries) {
  return new Promise(resolve => {
    indexedDB.open('panebook').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      entries.forEach(([key, value]) =>
        transaction.objectStore('entries').put(value, key),
      );
      transaction.oncomplete = () => resolve();
    };
  });
}

/** Relaunches the app with `writes` in its stored queue, as an offline run leaves them. */
async function relaunchWithQueue({ account, page }, writes) {
  const memberId = account.member.id;
  const createdAt = new Date().toISOString();
  const entries = writes.map((fields, sequence) => {
    const clientId = randomUUID();
    const write = {
      ...fields,
      clientId,
      memberId,
      sequence,
      createdAt,
      status: 'pending',
    };
    return [
      `queue/${memberId}/${clientId}`,
      JSON.stringify({ version: 1, write }),
    ];
  });
  await page.evaluate(saveStorageEntries, entries);
  await page.reload();
}

function buildCreateWrite(type, payload, routeName) {
  return {
    type,
    payload: { id: randomUUID(), ...payload },
    form: routeName && { routeName },
  };
}

function buildMovementWrite({ warehouse }, fields) {
  return buildCreateWrite(
    'createMovement',
    { warehouseId: warehouse.id, date: TODAY, ...fields },
    'Scan',
  );
}

function buildSaleChain(account, sku) {
  const customer = buildCreateWrite('createContact', {
    kind: 'customer',
    name: 'Riverside Glazing',
  });
  const product = buildCreateWrite(
    'createProduct',
    { sku, name: 'Bronze mirror 4 mm', thicknessMm: '4', unit: 'sheet' },
    'ProductForm',
  );
  const productId = product.payload.id;
  const sale = buildCreateWrite('createOrder', {
    kind: 'sale',
    status: 'confirmed',
    contactId: customer.payload.id,
    warehouseId: account.warehouse.id,
    date: TODAY,
    lines: [{ id: randomUUID(), productId, qty: '5', unitPrice: '180.00' }],
  });
  return [
    customer,
    product,
    buildMovementWrite(account, { productId, type: 'in', qty: '6' }),
    sale,
  ];
}

function openQueueFromBanner({ device, t }) {
  return device.pressButton(t('common.sync.failedCount', { count: 1 }));
}

async function showFailedAndPending(context) {
  const { account, device, page } = context;
  const product = await createProduct(account, { name: 'Low-iron 10 mm' });
  await postStockIn(account, product, { qty: '10' });
  // The connection drops after the server has refused the stock-out.
  await page.route('**/contacts', route => route.abort());
  await relaunchWithQueue(context, [
    buildMovementWrite(account, {
      productId: product.id,
      type: 'out',
      qty: '12',
    }),
    ...buildSaleChain(account, 'BM-4'),
  ]);
  await openQueueFromBanner(context);
  await device.setOffline(true);
}

async function showHeldBack(context, earlierWrites = []) {
  const { sku } = await createProduct(context.account);
  await relaunchWithQueue(context, [
    ...earlierWrites,
    ...buildSaleChain(context.account, sku),
  ]);
  await openQueueFromBanner(context);
}

async function showEmptyOffline({ device, t }) {
  await device.openRoute('Products');
  await device.setOffline(true);
  await device.pressButton(t('common.sync.offline'));
}

defineScenarios('queue', {
  failedAndPending: { createAccount: createOwner, run: showFailedAndPending },

  heldBack: { createAccount: createOwner, run: showHeldBack },

  discard: {
    createAccount: createOwner,
    async run(context) {
      await showHeldBack(context);
      await context.device.pressButton(context.t('common.discard'));
    },
  },

  orderOfDiscardedProduct: {
    createAccount: createOwner,
    async run(context) {
      const { device, t } = context;
      await showHeldBack(context);
      await device.setOffline(true);
      await device.pressButton(t('common.discard'));
      await device.pressButton(t('queue.discardConfirm'));
      await device.pressButton(t('common.back'));
      await device.pressButton('Riverside Glazing');
    },
  },

  newerEditWon: {
    createAccount: createOwner,
    async run(context) {
      const { id } = await createProduct(context.account, { sku: 'CL-6' });
      const payload = {
        id,
        salePrice: '175.00',
        updatedAt: '2026-01-01T00:00:00Z',
      };
      await showHeldBack(context, [{ type: 'updateProduct', payload }]);
    },
  },

  emptyOffline: { createAccount: createOwner, run: showEmptyOffline },

  empty: {
    createAccount: createOwner,
    async run(context) {
      await showEmptyOffline(context);
      await context.device.setOffline(false);
      await context.device.getText(context.t('queue.emptyTitle')).waitFor();
    },
  },
});
