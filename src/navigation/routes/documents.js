export const documentsRoutes = [];
