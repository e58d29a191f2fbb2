// Records as /sync returns them to an owner. The default ids refer to each
// other: buildOrder() sells buildProduct() to buildContact() from buildWarehouse().

const CREATED_AT = '2026-03-02T02:00:00.000000Z';
const COMMON_FIELDS = { companyId: 'company-1', createdAt: CREATED_AT };
const MASTER_FIELDS = {
  ...COMMON_FIELDS,
  archived: false,
  updatedAt: CREATED_AT,
};

const PERMISSIONS_BY_ROLE = {
  owner: [
    'view_prices',
    'view_costs',
    'manage_sales',
    'manage_purchases',
    'manage_stock',
    'manage_company',
  ],
  sales: ['view_prices', 'manage_sales'],
  purchaser: ['view_prices', 'view_costs', 'manage_purchases'],
  warehouse: ['manage_stock'],
};

export function buildCompany(fields) {
  return {
    id: 'company-1',
    name: 'Harbour Glass',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    address: null,
    phone: null,
    minBillableAreaM2: '0.000',
    staffDiscountLimit: '10.00',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMember({ role = 'owner', ...fields } = {}) {
  return {
    id: 'member-1',
    companyId: 'company-1',
    companyName: 'Harbour Glass',
    userId: 'user-1',
    name: 'Li Wei',
    email: 'li.wei@example.com',
    role,
    active: true,
    permissions: PERMISSIONS_BY_ROLE[role],
    ...fields,
  };
}

export function buildWarehouse(fields) {
  return {
    ...MASTER_FIELDS,
    id: 'warehouse-1',
    name: 'Main warehouse',
    ...fields,
  };
}

export function buildProduct(fields) {
  return {
    ...MASTER_FIELDS,
    id: 'product-1',
    sku: 'CL-6-2440',
    barcode: '6901234567892',
    name: 'Clear float 6 mm',
    category: null,
    glassType: 'clear',
    thicknessMm: '6.00',
    widthMm: 2440,
    heightMm: 1830,
    unit: 'sheet',
    purchasePrice: '120.00',
    purchasePriceUnit: 'sheet',
    salePrice: '180.00',
    salePriceUnit: 'sheet',
    lowStock: '0.000',
    ...fields,
  };
}

export function buildStockLevel({
  productId = 'product-1',
  warehouseId = 'warehouse-1',
  ...fields
} = {}) {
  return {
    id: `level-${productId}-${warehouseId}`,
    productId,
    warehouseId,
    qty: '50.000',
    avgCost: '120.00',
    stockValue: '6000.00',
    needsRecount: false,
    ...fields,
  };
}

export function buildMovement(fields) {
  return {
    ...COMMON_FIELDS,
    id: 'movement-1',
    productId: 'product-1',
    warehouseId: 'warehouse-1',
    type: 'in',
    qty: '50.000',
    unitCost: '120.00',
    costAmount: '6000.00',
    sourceType: 'scan',
    sourceId: null,
    sourceNumber: null,
    counterpartWarehouseId: null,
    reason: null,
    note: null,
    reversesId: null,
    isReversed: false,
    memberId: 'member-1',
    clientId: 'movement-client-1',
    date: '2026-03-02',
    ...fields,
  };
}

export function buildContact(fields) {
  return {
    ...MASTER_FIELDS,
    id: 'contact-1',
    kind: 'customer',
    name: 'Riverside Glazing',
    person: null,
    phone: null,
    address: null,
    note: null,
    showsPricesOnDeliveryNote: true,
    openingBalance: '0.00',
    openingDiscountAmount: '0.00',
    balance: '0.00',
    availableCredit: '0.00',
    openingOutstandingAmount: '0.00',
    ...fields,
  };
}

export function buildOrderLine(fields) {
  return {
    id: 'line-1',
    orderId: 'order-1',
    productId: 'product-1',
    qty: '5.000',
    fulfilledQty: '0.000',
    returnedQty: '0.000',
    cancelledQty: '0.000',
    widthMm: null,
    heightMm: null,
    pieceCount: null,
    fulfilledPieceCount: 0,
    returnedPieceCount: 0,
    cancelledPieceCount: 0,
    note: null,
    unitPrice: '180.00',
    priceUnit: 'sheet',
    billedQty: '5.000',
    minBillableAreaM2: '0.000',
    edgingPricePerM: '0.00',
    edgingAmount: '0.00',
    extraAmount: '0.00',
    amount: '900.00',
    fulfilledAmount: '0.00',
    returnedAmount: '0.00',
    cancelledAmount: '0.00',
    ...fields,
  };
}

export function buildOrderEvent(fields) {
  return {
    id: 'event-1',
    type: 'confirmation',
    date: '2026-03-02',
    createdAt: CREATED_AT,
    memberId: 'member-1',
    warehouseId: null,
    note: null,
    reversesId: null,
    isReversed: false,
    lines: [],
    adjustmentAmount: '0.00',
    paidAmount: '0.00',
    discountAmount: '0.00',
    financeEntryId: null,
    ...fields,
  };
}

export function buildOrder(fields) {
  return {
    ...COMMON_FIELDS,
    id: 'order-1',
    kind: 'sale',
    number: 'SO-20260302-001',
    contactId: 'contact-1',
    warehouseId: 'warehouse-1',
    date: '2026-03-02',
    status: 'confirmed',
    note: null,
    memberId: 'member-1',
    total: '900.00',
    adjustmentAmount: '0.00',
    paid: '0.00',
    discountAmount: '0.00',
    outstandingAmount: '900.00',
    lines: [buildOrderLine()],
    events: [],
    ...fields,
  };
}

export function buildFinanceEntry(fields) {
  return {
    ...COMMON_FIELDS,
    id: 'entry-1',
    type: 'receipt',
    direction: 'in',
    contactId: 'contact-1',
    orderId: 'order-1',
    amount: '400.00',
    discountAmount: '0.00',
    method: 'cash',
    date: '2026-03-02',
    isPrepayment: false,
    note: null,
    memberId: 'member-1',
    isVoid: false,
    voidedAt: null,
    voidedById: null,
    voidNote: null,
    ...fields,
  };
}
