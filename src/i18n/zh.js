import auth from './zh/auth.json';
import common from './zh/common.json';
import contactForm from './zh/contactForm.json';
import contacts from './zh/contacts.json';
import documents from './zh/documents.json';
import errors from './zh/errors.json';
import finance from './zh/finance.json';
import financeEntryForm from './zh/financeEntryForm.json';
import forms from './zh/forms.json';
import fulfillment from './zh/fulfillment.json';
import glass from './zh/glass.json';
import home from './zh/home.json';
import imports from './zh/imports.json';
import movements from './zh/movements.json';
import orderDetail from './zh/orderDetail.json';
import orderForm from './zh/orderForm.json';
import orders from './zh/orders.json';
import productForm from './zh/productForm.json';
import products from './zh/products.json';
import queue from './zh/queue.json';
import reports from './zh/reports.json';
import scan from './zh/scan.json';
import settings from './zh/settings.json';
import statement from './zh/statement.json';
import stock from './zh/stock.json';
import stockCount from './zh/stockCount.json';
import stockOperations from './zh/stockOperations.json';
import team from './zh/team.json';
import warehouses from './zh/warehouses.json';
import writes from './zh/writes.json';

export const zh = {
  auth,
  common,
  contactForm,
  contacts,
  documents,
  errors,
  finance,
  financeEntryForm,
  forms,
  fulfillment,
  glass,
  home,
  imports,
  movements,
  orderDetail,
  orderForm,
  orders,
  productForm,
  products,
  queue,
  reports,
  scan,
  settings,
  statement,
  stock,
  stockCount,
  stockOperations,
  team,
  warehouses,
  writes,
};
