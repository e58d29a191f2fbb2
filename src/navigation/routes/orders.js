import FulfillmentScreen from '../../screens/orders/FulfillmentScreen';
import OrderDetailScreen from '../../screens/orders/OrderDetailScreen';
import OrderReturnScreen from '../../screens/orders/OrderReturnScreen';

export const ordersRoutes = [
  { name: 'OrderDetail', component: OrderDetailScreen },
  { name: 'Fulfillment', component: FulfillmentScreen },
  {
    name: 'OrderReturn',
    component: OrderReturnScreen,
    permissions: ['canManageSales', 'canManagePurchases'],
  },
];
