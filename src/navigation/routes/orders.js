import FulfillmentScreen from '../../screens/orders/FulfillmentScreen';
import OrderDetailScreen from '../../screens/orders/OrderDetailScreen';
import OrderFormScreen from '../../screens/orders/OrderFormScreen';
import OrderReturnScreen from '../../screens/orders/OrderReturnScreen';
import OrdersScreen from '../../screens/orders/OrdersScreen';

export const ordersRoutes = [
  {
    name: 'Sales',
    component: OrdersScreen,
    permissions: ['canManageSales'],
    initialParams: { kind: 'sale' },
  },
  {
    name: 'Purchases',
    component: OrdersScreen,
    permissions: ['canManagePurchases'],
    initialParams: { kind: 'purchase' },
  },
  {
    name: 'OrderForm',
    component: OrderFormScreen,
    permissions: ['canManageSales', 'canManagePurchases'],
  },
  { name: 'OrderDetail', component: OrderDetailScreen },
  { name: 'Fulfillment', component: FulfillmentScreen },
  {
    name: 'OrderReturn',
    component: OrderReturnScreen,
    permissions: ['canManageSales', 'canManagePurchases'],
  },
];
