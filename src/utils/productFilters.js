export const PRODUCT_FACETS = ['thicknessMm', 'glassType', 'category'];

/** `scope` is 'all', 'lowStock' or 'archived'; a facet of null matches every product. */
export const DEFAULT_PRODUCT_FILTERS = {
  scope: 'all',
  thicknessMm: null,
  glassType: null,
  category: null,
};

// A queued product may have the thicknessMm "6" where the server returns "6.00".
export function getFacetValue(product, facet) {
  return facet === 'thicknessMm' ? Number(product.thicknessMm) : product[facet];
}

export function compareValues(first, second) {
  return Number(first > second) - Number(first < second);
}

function listActiveFacets(filters) {
  return PRODUCT_FACETS.filter(facet => filters[facet] !== null);
}

export function hasFacetFilter(filters) {
  return listActiveFacets(filters).length > 0;
}

export function filterByFacets(products, filters) {
  const activeFacets = listActiveFacets(filters);
  if (activeFacets.length === 0) {
    return products;
  }
  return products.filter(product =>
    activeFacets.every(
      facet => getFacetValue(product, facet) === filters[facet],
    ),
  );
}

const SORT_KEY_GETTERS = {
  sku: product => product.sku.toLowerCase(),
  thickness: product => Number(product.thicknessMm),
  mostStock: (product, getOnHandQty) => -getOnHandQty(product.id),
  leastStock: (product, getOnHandQty) => getOnHandQty(product.id),
  newest: product => -Date.parse(product.createdAt),
};

export const PRODUCT_SORT_ORDERS = ['name', ...Object.keys(SORT_KEY_GETTERS)];

export function isStockSortOrder(sortOrder) {
  return sortOrder === 'mostStock' || sortOrder === 'leastStock';
}

/** `products` must be sorted by name, which also breaks ties. */
export function sortProducts(products, sortOrder, getOnHandQty) {
  if (sortOrder === 'name') {
    return products;
  }
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return products
    .map(product => ({ product, key: getSortKey(product, getOnHandQty) }))
    .sort((first, second) => compareValues(first.key, second.key))
    .map(({ product }) => product);
}
