import { memoizeByObject } from './memoize';

// Chinese is typed without spaces, so a run of Han characters is its own token.
const TOKEN_PATTERN = /[\u4e00-\u9fff]+|[^\s\u4e00-\u9fff]+/g;

/** Folds letter case and full-width characters. */
export function foldText(text) {
  return text.normalize('NFKC').toLowerCase();
}

export function splitTokens(text) {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the memoized getter of the text that searchRecords matches for `getText`. */
export const getFoldedTextGetter = memoizeByObject(getText =>
  memoizeByObject(record => foldText(getText(record))),
);

/**
 * Returns the records whose `getText(record)` contains every token of `query`.
 * Texts are cached per `getText`, so it should keep its identity across calls.
 */
export function searchRecords(records, query, getText) {
  const getFoldedText = getFoldedTextGetter(getText);
  return splitTokens(foldText(query)).reduce(
    (matches, token) =>
      matches.filter(record => getFoldedText(record).includes(token)),
    records,
  );
}

export function getContactSearchText({ name, person, phone }) {
  return [name, person, phone, phone?.replace(/\D/g, '')].join(' ');
}
