import {
  searchProducts,
  searchProductsWithTypos,
} from '../../src/utils/productSearch';
import { buildProduct } from '../support/factories';

const products = [
  buildProduct({ sku: 'CL-6' }),
  buildProduct({
    sku: 'TP-15',
    name: 'Shower panel',
    glassType: 'tempered',
    thicknessMm: '15.00',
    widthMm: 3300,
    heightMm: 2140,
    barcode: '050000463916',
    category: 'Bathroom',
  }),
  buildProduct({
    sku: 'LM-1',
    name: 'Safety 6.38mm',
    glassType: 'laminated',
    thicknessMm: '6.38',
    barcode: null,
  }),
];

const listSkus = matches => matches.map(product => product.sku);

test.each([
  ['FLOAT', ['CL-6']],
  ['tp-1', ['TP-15']],
  ['bathroom', ['TP-15']],
  ['tempered', ['TP-15']],
  ['钢化', ['TP-15']],
  ['3916', ['TP-15']],
  ['0050000463916', ['TP-15']],
  ['shower 6', []],
  ['6mm 2440', ['CL-6']],
  ['6 mm', ['CL-6']],
  ['６ｍｍ', ['CL-6']],
  ['6厘', ['CL-6']],
  ['白玻6厘', ['CL-6']],
  ['6.38mm', ['LM-1']],
  ['5mm', []],
  ['8mm', []],
  ['2440x1830', ['CL-6', 'LM-1']],
  ['1830 × 2440', ['CL-6', 'LM-1']],
  ['3300*', ['TP-15']],
  ['3300*2140mm', ['TP-15']],
  ['(.*', []],
])('%p finds %j', (query, expected) => {
  expect(listSkus(searchProducts(products, query))).toEqual(expected);
});

test('a blank query returns the same array', () => {
  expect(searchProducts(products, '  ')).toBe(products);
});

test.each([
  ['tempred', ['TP-15']],
  ['claer 6mm', ['CL-6']],
  ['tempred 12mm', []],
  ['zzzzzz', []],
])('with typos, %p finds %j', (query, expected) => {
  expect(listSkus(searchProductsWithTypos(products, query))).toEqual(expected);
});
