const {
  createCustomer,
  createProduct,
  createSupplier,
} = require('../support/records');
const { waitUntil } = require('../support/waitUntil');
const { findCacheDifferences } = require('./support/cacheChecks');
const {
  findInvalidStockLevels,
  findMisreportedActions,
} = require('./support/databaseChecks');
const { expect, test } = require('./support/fixtures');
const { createRandom } = require('./support/random');
const { SimulatedUser } = require('./support/SimulatedUser');

const ACTION_COUNT = Number(process.env.FAULT_ACTION_COUNT ?? 320);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 300000 + ACTION_COUNT * 1000;
const ACTIONS_PER_SERVER_FAULT = Math.max(64, ACTION_COUNT / 40);
const EMPLOYEE_ROLES = ['sales', 'purchaser', 'warehouse'];

function sumCounts(countObjects) {
  const totals = {};
  for (const [name, count] of countObjects.flatMap(Object.entries).sort()) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}

/** Injects a fault after every ACTIONS_PER_SERVER_FAULT actions. Returns the count of each. */
async function injectServerFaults({ redisServer, servers }, users) {
  const faults = [
    ['killed worker', servers[0].killWorker],
    ['stopped Redis', redisServer.stop],
    ['killed worker', servers[1].killWorker],
    ['started Redis', redisServer.start],
  ];
  const counts = [];
  const countActions = () =>
    users.reduce((sum, user) => sum + user.actions.length, 0);
  for (
    let threshold = ACTIONS_PER_SERVER_FAULT;
    threshold < ACTION_COUNT;
    threshold += ACTIONS_PER_SERVER_FAULT
  ) {
    await waitUntil(() => countActions() >= threshold, {
      description: `action ${threshold}`,
      timeoutMs: TIMEOUT_MS,
    });
    const [name, injectFault] = faults[counts.length % faults.length];
    await injectFault();
    console.log(`Action ${threshold} of ${ACTION_COUNT}: ${name}`);
    counts.push({ [name]: 1 });
  }
  await redisServer.start();
  return sumCounts(counts);
}

test(`eight devices lose and repeat none of ${ACTION_COUNT} actions under faults`, async ({
  createEmployee,
  openDevice,
  owner,
  stack,
}) => {
  test.setTimeout(TIMEOUT_MS);
  await owner.api.post('/warehouses', { name: 'North yard' });
  await createProduct(owner);
  await createCustomer(owner);
  await createSupplier(owner);
  const random = createRandom(SEED);
  const users = [];
  for (const serverIndex of [0, 1]) {
    const employees = await Promise.all(
      EMPLOYEE_ROLES.map(role => createEmployee(role)),
    );
    for (const account of [owner, ...employees]) {
      const device = await openDevice({ account, serverIndex });
      users.push(new SimulatedUser(device, random.createChild()));
    }
  }
  const devices = users.map(user => user.device);

  const [serverFaultCounts] = await Promise.all([
    injectServerFaults(stack, users),
    ...users.map(user => user.postActions(ACTION_COUNT / users.length)),
  ]);
  await Promise.all(devices.map(device => device.syncUntilIdle()));

  const actions = users.flatMap(user => user.listOutcomes());
  const counts = sumCounts([
    serverFaultCounts,
    ...devices.map(device => device.network.eventCounts),
    ...devices.map(device => ({ 'restarted app': device.restartCount })),
    ...actions.map(({ isAcknowledged }) => ({
      [isAcknowledged ? 'acknowledged action' : 'failed action']: 1,
    })),
  ]);
  console.table(counts);
  expect.soft(await findMisreportedActions(stack, actions)).toEqual([]);
  expect.soft(await findInvalidStockLevels(stack)).toEqual([]);
  for (const device of devices) {
    expect
      .soft(await findCacheDifferences(device), device.account.email)
      .toEqual([]);
  }
  expect.soft(counts).not.toHaveProperty('status 500');
  expect(counts['acknowledged action']).toBeGreaterThan(ACTION_COUNT / 3);
});
