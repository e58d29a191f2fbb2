import OrderDetailScreen from '../../screens/orders/OrderDetailScreen';

export const ordersRoutes = [
  { name: 'OrderDetail', component: OrderDetailScreen },
];
