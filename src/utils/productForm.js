import { hasSize } from './area';
import { ZERO_MONEY, ZERO_QTY } from './decimal';
import {
  formatMoneyInput,
  formatNumberInput,
  readNumberInput,
} from './numberInput';
import {
  buildDecimalRule,
  buildPriceRule,
  buildQtyRule,
  buildSizeRule,
  buildTextRule,
} from './validation';

const THICKNESS_LIMIT_MM = 1000;

const optionalTextRule = buildTextRule({ isRequired: false });
const priceRule = buildPriceRule({ isRequired: false, emptyValue: ZERO_MONEY });

/** Returns the names of the price fields that `permissions` may see. */
export function listPriceNames({ canViewCosts, canViewPrices }) {
  return [canViewCosts && 'purchasePrice', canViewPrices && 'salePrice'].filter(
    Boolean,
  );
}

/** `product` is a stored record, or the prefilled fields of a new one. */
export function buildProductValues(product, priceNames) {
  const priceEntries = priceNames.flatMap(name => [
    [name, formatMoneyInput(product[name])],
    [`${name}Unit`, product[`${name}Unit`] ?? product.unit ?? 'sheet'],
  ]);
  return {
    glassType: product.glassType ?? '',
    thicknessMm: formatNumberInput(product.thicknessMm),
    widthMm: formatNumberInput(product.widthMm),
    heightMm: formatNumberInput(product.heightMm),
    name: product.name ?? '',
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    category: product.category ?? '',
    unit: product.unit ?? 'sheet',
    lowStock: formatNumberInput(product.lowStock),
    ...Object.fromEntries(priceEntries),
  };
}

export function buildProductSchema(values, priceNames) {
  const sizeRule = buildSizeRule({
    isRequired: Boolean(values.widthMm.trim() || values.heightMm.trim()),
  });
  return {
    glassType: optionalTextRule,
    thicknessMm: buildDecimalRule({
      decimalPlaces: 2,
      limit: THICKNESS_LIMIT_MM,
      sign: 'nonNegative',
    }),
    widthMm: sizeRule,
    heightMm: sizeRule,
    name: buildTextRule(),
    sku: buildTextRule(),
    barcode: optionalTextRule,
    category: optionalTextRule,
    lowStock: buildQtyRule({
      isRequired: false,
      emptyValue: ZERO_QTY,
      sign: 'nonNegative',
    }),
    ...Object.fromEntries(priceNames.map(name => [name, priceRule])),
  };
}

/** Reads the glass type and dimensions as typed so far; a missing dimension is 0. */
export function readGlassSpec({ glassType, thicknessMm, widthMm, heightMm }) {
  return {
    glassType: glassType.trim(),
    thicknessMm: readNumberInput(thicknessMm).toNumber(),
    widthMm: readNumberInput(widthMm).toNumber(),
    heightMm: readNumberInput(heightMm).toNumber(),
  };
}

/** Only a sheet with a size can be priced in a unit other than its own. */
export function hasPriceUnitChoice(values) {
  return values.unit === 'sheet' && hasSize(readGlassSpec(values));
}

/** Returns { purchasePriceUnit, salePriceUnit }, limited to priceNames, each set to `unit`. */
export function buildPriceUnits(unit, priceNames) {
  return Object.fromEntries(priceNames.map(name => [`${name}Unit`, unit]));
}
