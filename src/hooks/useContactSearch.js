import { useMemo } from 'react';
import {
  getContactSearchText,
  getFoldedTextGetter,
  searchRecords,
} from '../utils/textSearch';
import { useSearchPreload } from './useSearchPreload';

/** Returns the contacts that match `query`. `contacts` must keep its identity between renders. */
export function useContactSearch(contacts, query) {
  useSearchPreload(contacts, getFoldedTextGetter(getContactSearchText));
  return useMemo(
    () => searchRecords(contacts, query, getContactSearchText),
    [contacts, query],
  );
}
