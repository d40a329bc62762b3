export const savedViewRoutes = [];
