/**
 * Returns buildRequest(write) for an endpoint. Each ":name" in `pathTemplate`
 * takes payload[name]; the other payload fields form the body.
 */
export function createRequestBuilder(method, pathTemplate, options) {
  return ({ clientId, payload }) => {
    const data = { ...payload, clientId };
    const url = pathTemplate.replace(/:(\w+)/g, (placeholder, name) => {
      delete data[name];
      return payload[name];
    });
    return method === 'delete'
      ? { method, url, params: { clientId } }
      : { method, url, data, ...options };
  };
}

/** Builds the result of getReferencedIds, omitting optional ids that are unset. */
export function createReferences(changedIds, requiredIds = []) {
  return {
    changedIds: changedIds.filter(Boolean),
    requiredIds: requiredIds.filter(Boolean),
  };
}

export function listProductIds({ lines = [] }) {
  return lines.map(line => line.productId);
}
