export const queueRoutes = [];
