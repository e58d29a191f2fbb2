const { selectColumn } = require('./database');

// Each query selects, for every row, the clientId of the action that inserted it.
const EFFECT_QUERIES = {
  contact: 'SELECT name FROM contacts_contact',
  financeEntry: 'SELECT note FROM finance_financeentry',
  movement:
    "SELECT client_id FROM stock_stockmovement WHERE type <> 'transfer_in'",
  order:
    'SELECT id FROM orders_order UNION ALL SELECT record_id FROM companies_tombstone',
  orderEvent: 'SELECT note FROM orders_orderevent',
  product: 'SELECT name FROM products_product',
  // An edit inserts only its response.
  response: 'SELECT client_id FROM companies_storedresponse',
};

const INVALID_LEVELS_QUERY = `
  WITH history AS (
    SELECT *, sum(qty) OVER (PARTITION BY product_id, warehouse_id ORDER BY created_at) AS balance
    FROM stock_stockmovement
  )
  SELECT level.id
  FROM stock_stocklevel AS level
  LEFT JOIN history USING (product_id, warehouse_id)
  GROUP BY level.id
  HAVING min(history.balance) < 0
    OR level.qty <> coalesce(sum(history.qty), 0)
    OR level.stock_value <> coalesce(sum(history.cost_amount), 0)`;

/** Returns the acknowledged actions without exactly one row, and the others with any. */
async function findMisreportedActions(stack, actions) {
  const rowCounts = new Map();
  for (const [effect, query] of Object.entries(EFFECT_QUERIES)) {
    for (const clientId of await selectColumn(stack, query)) {
      const key = `${effect}/${clientId}`;
      rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);
    }
  }
  return actions
    .map(({ type, clientId, isAcknowledged, effect = 'response' }) => ({
      type,
      clientId,
      isAcknowledged,
      rowCount: rowCounts.get(`${effect}/${clientId}`) ?? 0,
    }))
    .filter(
      ({ isAcknowledged, rowCount }) => rowCount !== (isAcknowledged ? 1 : 0),
    );
}

/** Returns the ids of the levels that were ever negative or differ from their movements. */
function findInvalidStockLevels(stack) {
  return selectColumn(stack, INVALID_LEVELS_QUERY);
}

module.exports = { findInvalidStockLevels, findMisreportedActions };
