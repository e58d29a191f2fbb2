const { setTimeout: sleep } = require('timers/promises');
const axios = require('axios');

// The probability of each kind of fault, per request.
const FAULT_PERCENTAGE = 5;
const MAX_DUPLICATE_DELAY_MS = 3000;

const sendHttpRequest = axios.getAdapter('http');

function createNetworkError(config) {
  const { AxiosError } = axios;
  return new AxiosError('Injected fault', AxiosError.ERR_NETWORK, config);
}

/** The connection of one device. */
class Network {
  isOffline = false;
  /** Occurrences by name: each kind of fault, and each response status. */
  eventCounts = {};
  #random = null;
  #duplicates = [];

  /** From now on, loses requests, loses responses and delivers late duplicates. */
  startFaults(random) {
    this.#random = random;
  }

  /** Resolves when the server has answered every duplicate. */
  async stopFaults() {
    this.#random = null;
    await Promise.all(this.#duplicates);
  }

  /** An axios adapter. */
  sendRequest = async config => {
    if (this.isOffline) {
      throw createNetworkError(config);
    }
    if (this.#pickFault('duplicated request')) {
      this.#duplicates.push(this.#deliverDuplicate(config));
    }
    if (this.#pickFault('lost request')) {
      throw createNetworkError(config);
    }
    if (this.#pickFault('lost response')) {
      await this.#deliverRequest(config).catch(() => {});
      throw createNetworkError(config);
    }
    return this.#deliverRequest(config);
  };

  #countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  #pickFault(name) {
    const isFault = this.#random?.pickBoolean(FAULT_PERCENTAGE);
    if (isFault) {
      this.#countEvent(name);
    }
    return isFault;
  }

  #deliverRequest(config) {
    const validateStatus = status => {
      this.#countEvent(`status ${status}`);
      return config.validateStatus(status);
    };
    return sendHttpRequest({ ...config, proxy: false, validateStatus });
  }

  async #deliverDuplicate(config) {
    await sleep(
      this.#random.pickBoolean(50)
        ? 0
        : this.#random.pickInteger(0, MAX_DUPLICATE_DELAY_MS),
    );
    await this.#deliverRequest(config).catch(() => {});
  }
}

module.exports = { Network };
