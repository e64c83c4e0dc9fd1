export const verificationFixtures = {};
