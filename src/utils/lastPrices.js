import { isOrderPosted } from './orders';

/**
 * Returns the latest {unitPrice, priceUnit, date} by product id. `cachedOrders` are newest first,
 * and win a tie with `serverPrices`, because they include the queued orders.
 */
export function mergeLastPrices(cachedOrders, serverPrices = []) {
  const cachedPrices = cachedOrders.filter(isOrderPosted).flatMap(order =>
    order.lines.map(({ productId, unitPrice, priceUnit }) => ({
      productId,
      unitPrice,
      priceUnit,
      date: order.date,
    })),
  );
  const pricesByProductId = new Map();
  for (const price of [...cachedPrices, ...serverPrices]) {
    const latestPrice = pricesByProductId.get(price.productId);
    if (!latestPrice || price.date > latestPrice.date) {
      pricesByProductId.set(price.productId, price);
    }
  }
  return pricesByProductId;
}
