import { lruMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';
import englishGlass from '../i18n/en/glass.json';
import chineseGlass from '../i18n/zh/glass.json';
import { hasSize } from './area';
import { normalizeBarcode } from './barcodes';
import { memoizeByObject } from './memoize';
import { GLASS_TYPES } from './presets';
import { foldText, splitTokens } from './textSearch';

const SIZE_PATTERN = /(\d)\s*[x×*]\s*(\d+|$)(?:\s*mm?\b)?/g;
const THICKNESS_PATTERN = /(\d+(?:\.\d+)?)\s*(?:mm|毫米|厘)/g;
const WORD_PATTERN = /[a-z]{3,}|[\u4e00-\u9fff]{2,}/g;
// A shorter token, such as a thickness, occurs in most barcodes by chance.
const MIN_BARCODE_TOKEN_LENGTH = 4;
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true };

// Writes sizes as "2440x1830" and thicknesses as "|6mm". The bar anchors the
// number, so that "5mm" does not match "15mm".
function normalizeDimensions(text) {
  return text
    .replace(SIZE_PATTERN, '$1x$2')
    .replace(THICKNESS_PATTERN, ' |$1mm ');
}

function getGlassTypeNames(glassType) {
  return GLASS_TYPES.includes(glassType)
    ? `${englishGlass.types[glassType]} ${chineseGlass.types[glassType]}`
    : glassType;
}

/** Returns the cached texts that queries for `product` are matched against. */
export const getSearchEntry = memoizeByObject(product => {
  const { name, sku, category, glassType, widthMm, heightMm } = product;
  const label = foldText(`${name}\n${sku}`);
  const text = [
    label,
    normalizeDimensions(label),
    foldText([category, getGlassTypeNames(glassType)].join(' ')),
    `|${Number(product.thicknessMm)}mm`,
    hasSize(product) ? `${widthMm}x${heightMm} ${heightMm}x${widthMm}` : '',
  ].join(' ');
  const barcode = normalizeBarcode(product.barcode ?? '').toLowerCase();
  return { product, text, textWithBarcode: [text, barcode].join(' ') };
});

function parseQuery(query) {
  return splitTokens(normalizeDimensions(foldText(query)));
}

const getSearchEntries = memoizeByObject(products =>
  products.map(getSearchEntry),
);

// A keystroke changes only the last token; the earlier ones hit this cache.
const filterByToken = lruMemoize(
  (entries, token) =>
    token.length >= MIN_BARCODE_TOKEN_LENGTH
      ? entries.filter(entry => entry.textWithBarcode.includes(token))
      : entries.filter(entry => entry.text.includes(token)),
  { maxSize: 16 },
);

function findMatches(products, tokens) {
  if (tokens.length === 0) {
    return products;
  }
  return tokens
    .reduce(
      (entries, token) => filterByToken(entries, token),
      getSearchEntries(products),
    )
    .map(entry => entry.product);
}

/** Returns the products that contain every token of `query`, in order. */
export function searchProducts(products, query) {
  return findMatches(products, parseQuery(query));
}

// Fuse runs over the distinct words, which are far fewer than the products.
const getWordIndex = memoizeByObject(products => {
  const words = new Set(
    getSearchEntries(products).flatMap(
      entry => entry.text.match(WORD_PATTERN) ?? [],
    ),
  );
  return new Fuse([...words], FUSE_OPTIONS);
});

function correctToken(products, token) {
  // A similar number is a different thickness or size, not a typo.
  if (/\d/.test(token) || findMatches(products, [token]).length > 0) {
    return token;
  }
  return getWordIndex(products).search(token, { limit: 1 })[0]?.item ?? token;
}

/** Searches with misspelled words corrected. Too slow to run per keystroke. */
export function searchProductsWithTypos(products, query) {
  return findMatches(
    products,
    parseQuery(query).map(token => correctToken(products, token)),
  );
}
