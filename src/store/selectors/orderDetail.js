import { createSelector } from '@reduxjs/toolkit';
import { getRecord } from '../table';
import { selectRecords } from './records';

/** (state, lines): the products of `lines`, by id. */
export const selectLineProducts = createSelector(
  [state => selectRecords(state).products, (state, lines) => lines],
  (products, lines = []) =>
    Object.fromEntries(
      lines.map(({ productId }) => [productId, getRecord(products, productId)]),
    ),
);
