export const SOUND_MAP_ROUTES = [];
