export const contactsRoutes = [];
