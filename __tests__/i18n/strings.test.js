import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))].sort().join();
}

function listLiteralKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map(match => match[1]);
}

const englishStrings = new Map(flattenStrings(en));
const chineseStrings = new Map(flattenStrings(zh));

test('every English key has a Chinese string', () => {
  expect(
    [...englishStrings.keys()].filter(key => !chineseStrings.has(key)),
  ).toEqual([]);
});

test('every Chinese key has an English string', () => {
  expect(
    [...chineseStrings.keys()].filter(key => !englishStrings.has(key)),
  ).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const mismatchedKeys = [...englishStrings.keys()].filter(
    key =>
      chineseStrings.has(key) &&
      listPlaceholders(englishStrings.get(key)) !==
        listPlaceholders(chineseStrings.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every literal key in the source has a string', () => {
  const missingKeys = listLiteralKeysInSource().filter(
    key => !i18n.exists(key, { count: 2 }),
  );

  expect(missingKeys).toEqual([]);
});
