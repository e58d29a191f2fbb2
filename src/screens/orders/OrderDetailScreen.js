import OrderDetail from '../../components/orderDetail/OrderDetail';

export default function OrderDetailScreen({ route }) {
  return <OrderDetail orderId={route.params.orderId} />;
}
