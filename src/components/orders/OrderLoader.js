import { useOrder } from '../../hooks/orders/useOrder';
import OrderFallback from './OrderFallback';

/** Renders <Content order products /> once the order has loaded, and its load state until then. */
export default function OrderLoader({ orderId, Content }) {
  const { order, products, ...loadState } = useOrder(orderId);
  return order ? (
    <Content key={orderId} order={order} products={products} />
  ) : (
    <OrderFallback {...loadState} />
  );
}
