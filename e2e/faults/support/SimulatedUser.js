const { pickAction } = require('../actions');
const app = require('./app');

/** Posts random actions on one device, and records what the device reports about each. */
class SimulatedUser {
  actions = [];
  // Refused in the form, interrupted before the form closed, or discarded.
  #abandonedClientIds = new Set();
  #random;

  constructor(device, random) {
    this.device = device;
    this.#random = random;
  }

  async postActions(actionCount) {
    const { device } = this;
    const random = this.#random;
    device.network.startFaults(random.createChild());
    while (this.actions.length < actionCount) {
      await this.#resolveFailedWrites();
      if (random.pickBoolean(15)) {
        await device.scheduleRestart(random.pickInteger(1, 40));
      }
      device.network.isOffline = random.pickBoolean(15);
      const batchSize = Math.min(
        random.pickInteger(1, device.network.isOffline ? 12 : 4),
        actionCount - this.actions.length,
      );
      for (let index = 0; index < batchSize; index++) {
        await this.#postAction();
      }
      device.network.isOffline = false;
      await device.syncUntilIdle();
    }
    await device.scheduleRestart(Infinity);
    await device.network.stopFaults();
  }

  /** An action is acknowledged unless the user saw it fail or still sees it in the queue. */
  listOutcomes() {
    const queueSections = new Map(
      app
        .selectQueueRows(this.device.getState())
        .map(({ write, section }) => [write.clientId, section]),
    );
    return this.actions.map(action => ({
      ...action,
      isAcknowledged:
        !this.#abandonedClientIds.has(action.clientId) &&
        !['failed', 'heldBack'].includes(queueSections.get(action.clientId)),
    }));
  }

  async #postAction() {
    const state = await this.device.dispatch((dispatch, getState) =>
      getState(),
    );
    const action = pickAction(state, this.#random);
    this.actions.push(action);
    const result = await this.device.dispatch(app.submitWrite(action));
    if (result === null || result.outcome === 'rejected') {
      this.#abandonUnlessStored(action.clientId);
    }
  }

  async #resolveFailedWrites() {
    const failedWrites = app
      .selectWrites(this.device.getState())
      .filter(({ status }) => status === 'failed');
    for (const write of failedWrites) {
      const choice = this.#random.pickItem([
        'retry',
        'edit',
        'discard',
        'discard',
      ]);
      if (choice === 'retry') {
        await this.device.dispatch(app.retryWrite(write.clientId));
      } else if (choice === 'edit') {
        await this.device.dispatch(app.submitWrite(write));
      } else {
        await this.device.dispatch(app.discardWrite(write.clientId));
        this.#abandonUnlessStored(write.clientId);
      }
    }
  }

  #abandonUnlessStored(clientId) {
    if (!this.device.hasStoredWrite(clientId)) {
      this.#abandonedClientIds.add(clientId);
    }
  }
}

module.exports = { SimulatedUser };
