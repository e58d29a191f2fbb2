const { once } = require('events');
const { setImmediate: yieldToEventLoop } = require('timers/promises');
const {
  createMemoryStorage,
} = require('../../../__tests__/support/memoryStorage');
const { readMailedCode } = require('../../support/mail');
const { waitUntil } = require('../../support/waitUntil');
const app = require('./app');
const { Network } = require('./Network');

/** The app's store, queue, sync loop and socket, without screens. Storage outlives the app. */
class HeadlessDevice {
  network = new Network();
  restartCount = 0;
  #storage = createMemoryStorage();
  #ioCountUntilRestart = Infinity;
  #apiUrl;
  #store;
  #termination;
  #launch;
  #disconnectSocket;

  /** @param {import('../../support/accounts').Account} account */
  constructor(apiUrl, account) {
    this.#apiUrl = apiUrl;
    this.account = account;
    this.#launch = this.#launchApp();
  }

  getState() {
    return this.#store.getState();
  }

  /** Resolves to the thunk's result, or to null if the app is terminated first. */
  async dispatch(thunk) {
    await this.#launch;
    return Promise.race([this.#store.dispatch(thunk), this.#termination.event]);
  }

  async signIn(stack) {
    const { email } = this.account;
    await this.dispatch(app.requestCode({ email }));
    this.signInCode = await readMailedCode(stack, email);
    await this.dispatch(app.verifyCode({ email, code: this.signInCode }));
    this.#connectSocket();
    await this.syncUntilIdle();
  }

  /** Repeats the sync cycle until it succeeds and leaves no write to send. */
  syncUntilIdle() {
    const runCycle = async () => {
      await this.dispatch(app.requestSync());
      const { connection, queue } = this.getState();
      return (
        connection.lastSyncedAt &&
        !connection.syncError &&
        !app.findNextWrite(queue.writes)
      );
    };
    return waitUntil(runCycle, {
      description: `the queue of ${this.account.email}`,
    });
  }

  hasStoredWrite(clientId) {
    const keys = [...this.#storage.entries.keys()];
    return keys.some(key => key.includes(clientId));
  }

  /** Terminates and relaunches the app after ioCount more starts and ends of I/O operations. */
  async scheduleRestart(ioCount) {
    await this.#launch;
    this.#ioCountUntilRestart = ioCount;
  }

  terminateApp() {
    this.#termination.controller.abort();
    this.#disconnectSocket?.();
    this.#store.dispatch(app.cancelSync());
  }

  async #launchApp() {
    const controller = new AbortController();
    const { signal } = controller;
    const event = once(signal, 'abort').then(() => null);
    this.#termination = { controller, event };
    this.#store = app.createStore({
      apiUrl: this.#apiUrl,
      httpAdapter: this.#interceptIo(this.network.sendRequest, signal),
      storage: new Proxy(this.#storage, {
        get: (storage, name) => this.#interceptIo(storage[name], signal),
      }),
    });
    await this.#store.dispatch(app.restoreSession());
    if (this.getState().session.token) {
      this.#connectSocket();
    }
  }

  #connectSocket() {
    this.#disconnectSocket = this.#store.dispatch(
      app.connectSyncSocket({
        apiUrl: this.#apiUrl,
        token: this.getState().session.token,
        companyId: this.account.company.id,
      }),
    );
  }

  /** Once signal is aborted, operation neither starts nor returns, as in a terminated process. */
  #interceptIo(operation, signal) {
    const checkTermination = async () => {
      await yieldToEventLoop();
      if (!signal.aborted && --this.#ioCountUntilRestart === 0) {
        this.restartCount += 1;
        this.terminateApp();
        this.#launch = this.#launchApp();
      }
      if (signal.aborted) {
        await new Promise(() => {});
      }
    };
    return async (...args) => {
      await checkTermination();
      return operation(...args).finally(checkTermination);
    };
  }
}

module.exports = { HeadlessDevice };
