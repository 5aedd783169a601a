/** Explicit, because the router's default looks for src/app inside the project that was started. */
export const routeContext = require.context('./app');
