export const levelDifferenceFixtures = {};
