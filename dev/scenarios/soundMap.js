export const soundMapFixtures = {};
