// `route` holds the arguments of navigation.navigate().
const ACTIONS = {
  scanIn: {
    icon: 'tray-arrow-down',
    tone: 'success',
    route: ['Scan', { type: 'in' }],
  },
  scanOut: {
    icon: 'tray-arrow-up',
    tone: 'info',
    route: ['Scan', { type: 'out' }],
  },
  stockCount: {
    icon: 'clipboard-check-outline',
    tone: 'brand',
    route: ['StockCount'],
  },
  newSale: {
    icon: 'tag-plus-outline',
    tone: 'brand',
    route: ['OrderForm', { kind: 'sale' }],
  },
  newPurchase: {
    icon: 'cart-plus',
    tone: 'brand',
    route: ['OrderForm', { kind: 'purchase' }],
  },
  recordReceipt: {
    icon: 'cash-plus',
    tone: 'success',
    route: ['FinanceEntryForm', { type: 'receipt' }],
  },
  recordPayment: {
    icon: 'cash-minus',
    tone: 'info',
    route: ['FinanceEntryForm', { type: 'payment' }],
  },
  newCustomer: {
    icon: 'account-plus-outline',
    tone: 'info',
    route: ['ContactForm', { kind: 'customer' }],
  },
  newSupplier: {
    icon: 'store-plus-outline',
    tone: 'success',
    route: ['ContactForm', { kind: 'supplier' }],
  },
};

const ACTION_KEYS_BY_ROLE = {
  owner: ['scanIn', 'scanOut', 'newSale'],
  sales: ['newCustomer', 'recordReceipt', 'newSale'],
  purchaser: ['newSupplier', 'recordPayment', 'newPurchase'],
  warehouse: ['scanIn', 'scanOut', 'stockCount'],
};

export function listHomeActions(role) {
  const actionKeys = ACTION_KEYS_BY_ROLE[role] ?? [];
  return actionKeys.map(key => ({ key, ...ACTIONS[key] }));
}
