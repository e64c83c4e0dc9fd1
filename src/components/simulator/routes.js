export const SIMULATOR_ROUTES = [];
