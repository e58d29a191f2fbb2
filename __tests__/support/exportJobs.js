export function buildExport(fields) {
  return {
    id: 'export-1',
    type: 'order',
    status: 'ready',
    fileName: 'Document.pdf',
    mimeType: 'application/pdf',
    errorMessage: null,
    ...fields,
  };
}

/** Returns the bodies of the POST /exports requests that `server` received. */
export function listExportRequests(server) {
  return server.requests
    .filter(request => request.url === '/exports')
    .map(request => request.data);
}
