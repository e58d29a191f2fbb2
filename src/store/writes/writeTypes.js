import * as contactWrites from './contacts';
import * as counterSaleWrites from './counterSales';
import * as financeWrites from './finance';
import * as fulfillmentWrites from './fulfillments';
import * as orderWrites from './orders';
import * as productWrites from './products';
import * as stockWrites from './stock';
import * as stockCorrectionWrites from './stockCorrections';
import * as warehouseWrites from './warehouses';

/**
 * Every export of these modules is a write type. Its name is stored in the
 * queue, so renaming one needs a queue migration. A write type has:
 * - completePayload?(payload, state, replacedWrite): fills ids, dates and cursors
 * - buildRequest(write): the axios request
 * - getReferencedIds(write): {changedIds, requiredIds}
 * - applyPendingWrite(overlay, write): its effect on the cached records
 * - describeWrite(write, {t, format, findRecord}): {icon, tone, title, subtitle?}
 */
const WRITE_TYPES = {
  ...contactWrites,
  ...counterSaleWrites,
  ...financeWrites,
  ...fulfillmentWrites,
  ...orderWrites,
  ...productWrites,
  ...stockWrites,
  ...stockCorrectionWrites,
  ...warehouseWrites,
};

export function getWriteType(type) {
  if (!WRITE_TYPES[type]) {
    throw new Error(`Unknown write type: ${type}`);
  }
  return WRITE_TYPES[type];
}
