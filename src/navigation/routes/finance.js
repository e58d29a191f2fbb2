export const financeRoutes = [];
