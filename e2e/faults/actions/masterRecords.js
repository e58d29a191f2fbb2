// Few products make the devices compete for the same stock.
const MAX_PRODUCT_COUNT = 8;

const isCustomer = ({ kind }) => kind === 'customer';

module.exports = [
  {
    type: 'createProduct',
    weight: 1,
    effect: 'product',
    // A SKU that is taken fails the write, which holds back the writes that use the product.
    buildPayload: ({ clientId, random }) => ({
      name: clientId,
      sku: `SKU-${random.pickInteger(1, MAX_PRODUCT_COUNT)}`,
      thicknessMm: '6',
      unit: 'sheet',
    }),
  },
  {
    type: 'updateProduct',
    weight: 1,
    isAllowed: ({ canManageCompany }) => canManageCompany,
    buildPayload: ({ pickAmount, pickRecord }) => ({
      id: pickRecord('products').id,
      salePrice: pickAmount(),
    }),
  },
  {
    type: 'createContact',
    weight: 1,
    effect: 'contact',
    isAllowed: ({ canManageSales }) => canManageSales,
    buildPayload: ({ clientId }) => ({ kind: 'customer', name: clientId }),
  },
  {
    type: 'updateContact',
    weight: 1,
    isAllowed: ({ canManageSales }) => canManageSales,
    buildPayload: ({ pickRecord }) => ({
      id: pickRecord('contacts', isCustomer).id,
    }),
  },
];
