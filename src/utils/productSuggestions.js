const SKU_PREFIXES = new Map([
  ['clear', 'CL'],
  ['low_iron', 'LI'],
  ['tempered', 'TP'],
  ['laminated', 'LM'],
  ['insulated', 'IG'],
  ['low_e', 'LE'],
  ['reflective', 'RF'],
  ['frosted', 'FR'],
  ['patterned', 'PT'],
  ['grey', 'GR'],
  ['bronze', 'BZ'],
  ['blue', 'BL'],
  ['mirror', 'MR'],
]);
const DEFAULT_SKU_PREFIX = 'GL';

/** Returns a SKU such as CL-6-2440, with the lowest numeric suffix that isSkuTaken allows. */
export function suggestSku({ glassType, thicknessMm, widthMm }, isSkuTaken) {
  const prefix = SKU_PREFIXES.get(glassType) ?? DEFAULT_SKU_PREFIX;
  const baseSku = [prefix, thicknessMm, widthMm].filter(Boolean).join('-');
  let sku = baseSku;
  for (let suffix = 2; isSkuTaken(sku); suffix += 1) {
    sku = `${baseSku}-${suffix}`;
  }
  return sku;
}
