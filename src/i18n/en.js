import auth from './en/auth.json';
import common from './en/common.json';
import contactForm from './en/contactForm.json';
import contacts from './en/contacts.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import finance from './en/finance.json';
import financeEntryForm from './en/financeEntryForm.json';
import forms from './en/forms.json';
import fulfillment from './en/fulfillment.json';
import glass from './en/glass.json';
import home from './en/home.json';
import imports from './en/imports.json';
import movements from './en/movements.json';
import orderDetail from './en/orderDetail.json';
import orderForm from './en/orderForm.json';
import orders from './en/orders.json';
import productForm from './en/productForm.json';
import products from './en/products.json';
import queue from './en/queue.json';
import reports from './en/reports.json';
import scan from './en/scan.json';
import settings from './en/settings.json';
import statement from './en/statement.json';
import stock from './en/stock.json';
import stockCount from './en/stockCount.json';
import stockOperations from './en/stockOperations.json';
import team from './en/team.json';
import warehouses from './en/warehouses.json';
import writes from './en/writes.json';

export const en = {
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
