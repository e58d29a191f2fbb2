import { selectLineProducts } from '../../../src/store/selectors/orderDetail';
import { buildState, queueWrite } from '../../support/queuedState';

const lines = [{ productId: 'product-2', qty: '5', unitPrice: '180.00' }];

test('a missing product of a queued order is unavailable', () => {
  const payload = { kind: 'sale', contactId: 'contact-1', lines };
  const state = queueWrite(buildState(), 'createOrder', payload, 'failed');

  expect(selectLineProducts(state, lines)['product-2']).toMatchObject({
    archived: true,
  });
});

test('a missing product of a server order is undefined until it syncs', () => {
  expect(selectLineProducts(buildState(), lines)['product-2']).toBeUndefined();
});
