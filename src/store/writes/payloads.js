import { v4 as createUuid } from 'uuid';
import { selectToday } from '../selectors/company';

/**
 * Returns completePayload(payload, state, replacedWrite). Each of
 * `defaultGetters` returns the fields to fill. `replacedWrite` is the failed
 * write being edited, whose ids, date and cursor stay valid.
 */
export function createPayloadCompleter(...defaultGetters) {
  return (payload, state, replacedWrite) =>
    Object.assign(
      {},
      payload,
      ...defaultGetters.map(getDefaults =>
        getDefaults(payload, state, replacedWrite?.payload),
      ),
    );
}

export function getIdDefault(payload, state, replacedPayload) {
  return { id: payload.id ?? replacedPayload?.id ?? createUuid() };
}

export function getDateDefault(payload, state, replacedPayload) {
  return { date: payload.date ?? replacedPayload?.date ?? selectToday(state) };
}

export function getStockDefaults(payload, state, replacedPayload) {
  return {
    ...getDateDefault(payload, state, replacedPayload),
    syncCursor: replacedPayload?.syncCursor ?? state.cache.cursor ?? undefined,
  };
}

/** Later writes refer to lines by id, and must not be repriced by a later setting. */
export function getOrderLineDefaults({ lines }, state) {
  const completeLine = line => ({
    ...line,
    id: line.id ?? createUuid(),
    minBillableAreaM2:
      line.minBillableAreaM2 ?? state.cache.company.minBillableAreaM2,
  });
  return lines ? { lines: lines.map(completeLine) } : {};
}

export function getCounterSaleDefaults(payload, state, replacedPayload) {
  return {
    fulfillmentId:
      payload.fulfillmentId ?? replacedPayload?.fulfillmentId ?? createUuid(),
    receipt: {
      ...payload.receipt,
      ...getIdDefault(payload.receipt, state, replacedPayload?.receipt),
    },
  };
}
