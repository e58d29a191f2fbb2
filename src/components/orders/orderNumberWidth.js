/** The `minTextWidth` of a ListRow that keeps an order number on one line. */
export const ORDER_NUMBER_WIDTH = 136;
