import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/utils/formatters';
import { freezeClock } from '../support/queuedState';

freezeClock('2027-01-08T02:00:00Z');

function createFormat(language, settings) {
  return createFormatters({
    t: i18n.getFixedT(language),
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    ...settings,
  });
}

test.each([
  ['formatMoney', ['18420'], '¥18,420.00'],
  ['formatMoney', ['-360.00'], '−¥360.00'],
  ['formatMoney', ['9999999999999999.99'], '¥9,999,999,999,999,999.99'],
  ['formatMoney', ['5', { isSigned: true }], '+¥5.00'],
  ['formatMoney', ['0.00', { isSigned: true }], '¥0.00'],
  ['formatMoney', [undefined], '—'],
  ['formatUnitPrice', ['40', 'm2'], '¥40.00/m²'],
  ['formatQtyWithUnit', ['70.000', 'sheet'], '70 sheets'],
  ['formatQtyWithUnit', ['1.000', 'sheet'], '1 sheet'],
  ['formatQtyWithUnit', ['-1.000', 'sheet'], '−1 sheet'],
  ['formatQtyWithUnit', ['312.564', 'm2'], '312.564 m²'],
  ['formatQtyWithUnit', ['1223.26', 'm2'], '1,223.260 m²'],
  ['formatWeightCases', ['3348.9'], '66.98 weight cases'],
  ['formatWeight', ['3348.9'], '3,348.9\u00A0kg'],
  ['formatPercent', ['27.75'], '27.8%'],
  ['formatSize', [{ widthMm: 2440, heightMm: 1830 }], '2440 × 1830'],
  ['formatSize', [{ widthMm: null, heightMm: null }], ''],
  ['formatThickness', ['6.00'], '6 mm'],
  ['formatGlassType', ['low_iron'], 'Low-iron'],
  ['formatGlassType', ['Wired: 6.5'], 'Wired: 6.5'],
  ['formatDate', ['2027-01-08'], '8 Jan 2027'],
  ['formatDateTime', ['2027-01-31T23:30:00Z'], '1 Feb 2027 07:30'],
  ['formatRelativeDate', ['2027-01-07T16:00:00Z'], 'Today'],
  ['formatRelativeDate', ['2027-01-07'], 'Yesterday'],
])('in English, %s of %j is %p', (name, parameters, expected) => {
  expect(createFormat('en')[name](...parameters)).toBe(expected);
});

test.each([
  ['formatQtyWithUnit', ['1.000', 'sheet'], '1 片'],
  ['formatDate', ['2027-01-08'], '2027年1月8日'],
  ['formatGlassType', ['low_iron'], '超白'],
  ['formatPaymentMethod', ['wechat'], '微信'],
])('in Chinese, %s of %j is %p', (name, parameters, expected) => {
  expect(createFormat('zh')[name](...parameters)).toBe(expected);
});

test('a currency without a symbol shows its code', () => {
  expect(createFormat('en', { currency: 'CHF' }).formatMoney('5')).toBe(
    'CHF\u00a05.00',
  );
});

test('masks costs while areCostsMasked is set', () => {
  expect(
    createFormat('en', { areCostsMasked: true }).formatCost('130.00'),
  ).toBe('••••');
});
