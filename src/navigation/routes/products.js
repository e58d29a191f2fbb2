export const productsRoutes = [];
