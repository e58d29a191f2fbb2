export const warehousesRoutes = [];
