let i18n;

// Hermes has no Intl.PluralRules.
beforeAll(() => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  ({ i18n } = require('../../src/i18n'));
});

afterAll(() => jest.restoreAllMocks());

test.each([
  ['en', 1, '1 change is waiting to sync.'],
  ['en', 2, '2 changes are waiting to sync.'],
  ['zh', 1, '1 项操作待同步。'],
  ['zh', 2, '2 项操作待同步。'],
])(
  'pluralizes %s for a count of %i without Intl.PluralRules',
  (lng, count, expectedText) => {
    expect(i18n.t('common.sync.pendingCount', { lng, count })).toBe(
      expectedText,
    );
  },
);
