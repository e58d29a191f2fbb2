import {
  getContactSearchText,
  searchRecords,
} from '../../src/utils/textSearch';
import { buildContact } from '../support/factories';

const contacts = [
  buildContact({ phone: '138 0013 8000' }),
  buildContact({ name: '华南门窗', person: '王强' }),
];

test.each([
  ['glaz RIVER', ['Riverside Glazing']],
  ['13800138', ['Riverside Glazing']],
  ['门窗 王', ['华南门窗']],
  ['null', []],
])('%p finds %j', (query, expected) => {
  const matches = searchRecords(contacts, query, getContactSearchText);

  expect(matches.map(contact => contact.name)).toEqual(expected);
});
