export const UNITS = ['sheet', 'm2'];

export const GLASS_TYPES = [
  'clear',
  'low_iron',
  'tempered',
  'laminated',
  'insulated',
  'low_e',
  'reflective',
  'frosted',
  'patterned',
  'grey',
  'bronze',
  'blue',
  'mirror',
];

export const THICKNESSES_MM = ['3', '4', '5', '6', '8', '10', '12', '15', '19'];

export const SHEET_SIZES = [
  { widthMm: 1830, heightMm: 1220 },
  { widthMm: 2440, heightMm: 1830 },
  { widthMm: 3300, heightMm: 2140 },
  { widthMm: 3300, heightMm: 2440 },
  { widthMm: 3660, heightMm: 2140 },
  { widthMm: 3660, heightMm: 2440 },
];

export const PAYMENT_METHODS = [
  'cash',
  'bank_transfer',
  'wechat',
  'alipay',
  'card',
];

export const BREAKAGE_REASONS = ['in_transit', 'handling', 'cutting', 'other'];
