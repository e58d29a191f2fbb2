const { createOwner } = require('../support/accounts');
const { chooseCsvFile, openProductImport } = require('../support/imports');
const { createProduct } = require('../support/records');
const { defineScenarios } = require('../support/scenarios');

const HEADER = '品名,货号,条码,品种,厚度,规格,单位,进价(元/㎡),售价,库存,产地';
const PRODUCT_LINES = [
  '海港玻璃库存表',
  HEADER,
  'Clear float 6 mm,CL-6-2440,,白玻,6厘,2440*1830,片,28,185,50,沙河',
  '10mm 超白,LI-10-3660,,超白,10mm,3660×2440,片,96,"¥1,200.00",8,滕州',
  'Euro grey 5 mm,GR-5-3300,,灰玻,5,3300x2140,张,33.5,310,124,沙河',
  'Bronze mirror 4 mm,MR-4-1830,,茶玻,4,1830*1220,片,41,128,46,',
  'Tempered 8 mm,TP-8,,钢化,8,,㎡,62,95,312.564,',
  '合计,,,,,,,,,540.564,',
];
const INVALID_LINES = [
  ...PRODUCT_LINES.slice(0, 5),
  'Low-E 6 mm,LE-6,6.93217E+12,,6,3300*2440,片,58,640,20,',
  '8mm 蓝玻,BL-8,,蓝玻,8,2.44*1.83,片,45,面议,12,',
];
const CUSTOMER_LINES = [
  'Customer,Contact,Phone,Opening balance',
  'Eastside Windows,Alex Chen,021-5550 1234,"12,500.50"',
  '东城门窗,王经理,13800138000,-300',
  `${'Riverside Architectural Glazing and Curtain Wall '.repeat(
    4,
  )},,,999999999.99`,
  'Lakeview Interiors,,,',
];

/** Each scenario has a company of its own, and starts on the Import screen. */
function defineImportScenario(run, options) {
  return {
    ...options,
    createAccount: createOwner,
    async run(context) {
      await openProductImport(context.device);
      await run?.(context);
    },
  };
}

function getTab({ page, t }, key) {
  return page.getByRole('tab', { name: t(key) }).last();
}

async function reviewProducts(context, lines = PRODUCT_LINES) {
  await createProduct(context.account);
  await chooseCsvFile(context.device, lines);
  await getTab(context, 'imports.outcomes.new').waitFor();
}

defineScenarios('imports', {
  start: defineImportScenario(),

  offline: defineImportScenario(async context => {
    await getTab(context, 'imports.suppliers.tab').click();
    await context.device.setOffline(true);
    await context.device.getText(context.t('imports.offline')).waitFor();
  }),

  progress: defineImportScenario(async ({ device, page, t }) => {
    await page.route('**/imports/*', route =>
      route.fulfill({
        json: { id: 'a', status: 'processing', rowCount: 1280 },
      }),
    );
    await chooseCsvFile(device, PRODUCT_LINES);
    await device
      .getText(t('imports.steps.checkRows', { count: 1280 }))
      .waitFor();
  }),

  review: defineImportScenario(reviewProducts, { height: 1100 }),

  updatedRows: defineImportScenario(
    async context => {
      await reviewProducts(context);
      await getTab(context, 'imports.outcomes.updated').click();
    },
    { height: 950 },
  ),

  columns: defineImportScenario(async context => {
    await reviewProducts(context);
    await context.device.pressButton(
      context.t('imports.columns.recognized', {
        recognizedCount: 10,
        count: 11,
      }),
    );
  }),

  invalidRows: defineImportScenario(context =>
    reviewProducts(context, INVALID_LINES),
  ),

  customers: defineImportScenario(async context => {
    await getTab(context, 'imports.customers.tab').click();
    await chooseCsvFile(context.device, CUSTOMER_LINES, 'Customers.csv');
    await getTab(context, 'imports.outcomes.new').waitFor();
  }),

  fileError: defineImportScenario(async ({ device, t }) => {
    await chooseCsvFile(device, ['品名,单价', '白玻,180']);
    await device.getText(t('imports.fileErrorTitle')).waitFor();
  }),

  requestError: defineImportScenario(async ({ device, page, t }) => {
    await page.route('**/imports', route => route.abort());
    await chooseCsvFile(device, PRODUCT_LINES);
    await device.getText(t('imports.requestErrorTitle')).waitFor();
  }),

  done: defineImportScenario(async context => {
    const { device, t } = context;
    await reviewProducts(context);
    await device.pressButton(t('imports.commit', { count: 5 }));
    await device.getButton(t('imports.importMore')).waitFor();
  }),
});
