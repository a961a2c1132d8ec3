export const discoverRoutes = [];
