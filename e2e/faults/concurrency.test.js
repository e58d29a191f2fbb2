const { createProduct, postStockIn } = require('../support/records');
const { terminateDatabaseConnections } = require('./support/database');
const { expect, test } = require('./support/fixtures');

const CLIENT_COUNT = 200;

function getOutcome(request) {
  return request.then(
    () => 'ok',
    error => `${error.status} ${error.body?.code ?? error.message}`,
  );
}

/** Each client takes one sheet out and syncs. Returns the outcomes of both requests. */
async function runClients({ api, warehouse }, product, clientCount) {
  const stockOut = {
    type: 'out',
    productId: product.id,
    warehouseId: warehouse.id,
    qty: '1',
  };
  const outcomes = { writes: [], syncs: [] };
  async function runClient() {
    outcomes.writes.push(await getOutcome(api.post('/movements', stockOut)));
    outcomes.syncs.push(await getOutcome(api.get('/sync')));
  }
  await Promise.all(Array.from({ length: clientCount }, runClient));
  return outcomes;
}

function listUnexpectedOutcomes({ writes, syncs }) {
  const expectedOutcomes = ['ok', '409 insufficient_stock', '503 busy'];
  return [...writes, ...syncs].filter(
    outcome => !expectedOutcomes.includes(outcome),
  );
}

test(`${CLIENT_COUNT} concurrent clients get no 500 and take each sheet once`, async ({
  owner,
}) => {
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty: '100' });

  const outcomes = await runClients(owner, product, CLIENT_COUNT);

  const { stockLevels } = await owner.api.get('/sync');
  const takenCount = outcomes.writes.filter(outcome => outcome === 'ok').length;
  expect(listUnexpectedOutcomes(outcomes)).toEqual([]);
  expect(Number(stockLevels[0].qty) + takenCount).toBe(100);
});

test('requests that lose their database connection get no 500', async ({
  owner,
  stack,
}) => {
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty: '100' });

  const clients = runClients(owner, product, 20);
  await terminateDatabaseConnections(stack);

  expect(listUnexpectedOutcomes(await clients)).toEqual([]);
  await expect.poll(() => getOutcome(owner.api.get('/sync'))).toBe('ok');
});
