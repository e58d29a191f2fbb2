import { screen } from '@testing-library/react-native';

import OrderDetailScreen from '../../../src/screens/orders/OrderDetailScreen';
import { buildExport, listExportRequests } from '../../support/exportJobs';
import { buildOrder } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import {
  buildCompletedOrder,
  buildGoodsEvent,
  renderOrderScreen,
} from '../../support/orderRecords';

function renderDetail(order, options) {
  const result = renderOrderScreen(<OrderDetailScreen />, order, options);
  result.server.respond('POST /exports', { data: buildExport() });
  return result;
}

test('Share exports the order and opens the share sheet with its PDF', async () => {
  const { adapters, server } = renderDetail(buildOrder());
  await pressButton('Share');

  await pressButton('Share PDF');

  expect(listExportRequests(server)).toMatchObject([
    { type: 'order', parameters: { orderId: 'order-1' } },
  ]);
  expect(adapters.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('Delivery note exports the latest shipment that is not reversed', async () => {
  const events = [
    buildGoodsEvent('fulfillment', '1.000', { id: 'shipment-1' }),
    buildGoodsEvent('fulfillment', '2.000', { id: 'shipment-2' }),
    buildGoodsEvent('fulfillment', '2.000', {
      id: 'shipment-3',
      isReversed: true,
    }),
  ];
  const { server } = renderDetail(buildCompletedOrder({ events }));
  await pressButton('Delivery note');

  await pressButton('Share PDF');

  expect(listExportRequests(server)).toMatchObject([
    { type: 'delivery_note', parameters: { fulfillmentId: 'shipment-2' } },
  ]);
});

test('a shipped sale offers its delivery note to the warehouse role', async () => {
  renderDetail(buildCompletedOrder(), { role: 'warehouse' });

  await pressButton('Delivery note');

  expect(
    screen.getByRole('heading', { name: /Delivery note/i }),
  ).toBeOnTheScreen();
});

test('an order with a queued change is not shared', async () => {
  renderDetail(buildOrder({ status: 'draft' }), { isOnline: false });
  await pressButton('Confirm');

  await pressButton('Share');

  expect(
    screen.getByText('You can share this once it has synced.'),
  ).toBeOnTheScreen();
});

test('a purchase opens the labels of its products', async () => {
  const { getCurrentRoute } = renderDetail(buildOrder({ kind: 'purchase' }));
  await pressButton('More actions');

  await pressButton('Print labels');

  expect(getCurrentRoute()).toEqual({
    name: 'Labels',
    params: { productIds: ['product-1'] },
  });
});
