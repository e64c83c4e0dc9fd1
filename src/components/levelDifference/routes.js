export const LEVEL_DIFFERENCE_ROUTES = [];

export const TEST_SOUND_ROUTES = [];
