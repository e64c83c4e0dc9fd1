export const meterFixtures = {};
