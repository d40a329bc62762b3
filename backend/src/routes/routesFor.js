// Each route is [method, path, handle]. See middleware/guard.js for `access`.
export const routesFor = (access, routes) =>
  routes.map(([method, path, handle]) => ({method, path, access, handle}));
