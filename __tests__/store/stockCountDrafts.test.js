import {
  selectCountDraft,
  selectCountEntries,
} from '../../src/store/selectors/stockCounts';
import { enterCountText } from '../../src/store/stockCountThunks';
import { listRecords } from '../../src/store/table';
import { buildErrorResponse } from '../support/fakeServer';
import { setUpOfflineDevice } from '../support/queueHelpers';

jest.useFakeTimers();

const SCOPE = { warehouseId: 'warehouse-1' };

function submitDraft(device) {
  return device.submit({
    type: 'createStockCount',
    clientId: selectCountDraft(device.getState(), SCOPE).clientId,
    payload: {
      warehouseId: 'warehouse-1',
      lines: [
        { productId: 'product-1', countedQty: '8.000', expectedQty: '10.000' },
      ],
    },
  });
}

/** Queues a count, and restarts before its form has cleared the draft. */
async function restartDuringSubmission() {
  const device = await setUpOfflineDevice([]);
  device.dispatch(enterCountText(SCOPE, 'product-1', '8'));
  await submitDraft(device);
  await device.sync();
  return device.restart();
}

test('a count that was being sent is not in progress after a restart', async () => {
  const device = await restartDuringSubmission();

  expect(selectCountEntries(device.getState(), SCOPE)).toEqual({});
});

test('the draft is deleted once its count is committed', async () => {
  const device = await restartDuringSubmission();

  await device.setReachable(true);

  expect(device.getState().drafts).toEqual({});
});

test('the next count survives the commit of the previous one', async () => {
  const device = await restartDuringSubmission();
  device.dispatch(enterCountText(SCOPE, 'product-1', '7'));

  await device.setReachable(true);

  expect(listRecords(selectCountEntries(device.getState(), SCOPE))).toEqual([
    { id: 'product-1', text: '7', countedQty: '7.000', expectedQty: '8.000' },
  ]);
});

test('submitting the draft of a failed count replaces that count', async () => {
  const device = await restartDuringSubmission();
  device.server.respondOnce(
    'POST /stock-counts',
    buildErrorResponse(409, { code: 'stock_count_stale' }),
  );
  await device.setReachable(true);
  await device.setReachable(false);

  await submitDraft(device);

  expect(Object.values(device.getStatuses())).toEqual(['pending']);
});
