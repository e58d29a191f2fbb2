import { authRoutes } from './routes/auth';
import { contactsRoutes } from './routes/contacts';
import { documentsRoutes } from './routes/documents';
import { financeRoutes } from './routes/finance';
import { homeRoutes } from './routes/home';
import { importsRoutes } from './routes/imports';
import { ordersRoutes } from './routes/orders';
import { productsRoutes } from './routes/products';
import { queueRoutes } from './routes/queue';
import { reportsRoutes } from './routes/reports';
import { settingsRoutes } from './routes/settings';
import { stockRoutes } from './routes/stock';
import { stockOperationsRoutes } from './routes/stockOperations';
import { teamRoutes } from './routes/team';
import { warehousesRoutes } from './routes/warehouses';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string[]} [permissions] usePermissions() flags; any one grants access.
 * @property {object} [initialParams]
 * @property {object} [options] Native stack options.
 */

export const TABS_ROUTE_NAME = 'Tabs';

// Key order is display order.
const TAB_ICONS = {
  Home: 'home-variant-outline',
  Products: 'layers-outline',
  Sales: 'tag-outline',
  Purchases: 'cart-outline',
  Stock: 'warehouse',
  Finance: 'wallet-outline',
};

const MENU_ICONS = {
  Contacts: 'account-group-outline',
  Reports: 'chart-bar',
  Team: 'badge-account-outline',
  Warehouses: 'home-group',
  Settings: 'cog-outline',
};

/** @type {Route[]} */
const MEMBER_ROUTES = [
  ...homeRoutes,
  ...productsRoutes,
  ...ordersRoutes,
  ...stockRoutes,
  ...stockOperationsRoutes,
  ...contactsRoutes,
  ...financeRoutes,
  ...reportsRoutes,
  ...queueRoutes,
  ...teamRoutes,
  ...settingsRoutes,
  ...warehousesRoutes,
  ...importsRoutes,
  ...documentsRoutes,
];

export const SIGN_IN_ROUTES = authRoutes.filter(
  route => route.name !== 'CompanySetup',
);

export const COMPANY_SETUP_ROUTES = authRoutes.filter(
  route => route.name === 'CompanySetup',
);

function pickRoutes(routes, iconsByName) {
  return Object.entries(iconsByName).flatMap(([name, icon]) =>
    routes
      .filter(route => route.name === name)
      .map(route => ({ ...route, icon })),
  );
}

/** Returns the routes that `permissions` allow; `menuRoutes` is a subset of `stackRoutes`. */
export function getMemberRoutes(permissions) {
  const routes = MEMBER_ROUTES.filter(
    route =>
      !route.permissions || route.permissions.some(flag => permissions[flag]),
  );
  return {
    tabRoutes: pickRoutes(routes, TAB_ICONS),
    menuRoutes: pickRoutes(routes, MENU_ICONS),
    stackRoutes: routes.filter(route => !(route.name in TAB_ICONS)),
  };
}
