// What the fake microphone hears in each kind of room. Levels are raw dB(A).

export const CONCRETE_ROOM = {
  construction: 'concrete',
  positions: {
    centre: { levelDb: 33, spectrum: 'room' },
    window: { levelDb: 34.2, spectrum: 'traffic' },
    neighbour: { levelDb: 33.3, spectrum: 'room' },
    door: { levelDb: 33.6, spectrum: 'room' },
  },
  knock: { peakDb: 80, decayMs: 32 },
  clap: { peakDb: 84, rt60Sec: 0.5 },
};

export const THIN_WALL_ROOM = {
  construction: 'thin',
  positions: {
    centre: { levelDb: 37, spectrum: 'bass' },
    window: { levelDb: 37.5, spectrum: 'bass' },
    neighbour: { levelDb: 46, spectrum: 'bass' },
    door: { levelDb: 37, spectrum: 'bass' },
  },
  knock: { peakDb: 86, decayMs: 170 },
  clap: { peakDb: 88, rt60Sec: 0.85 },
};

export const STREET_SIDE_ROOM = {
  ...CONCRETE_ROOM,
  positions: {
    centre: { levelDb: 38, spectrum: 'traffic' },
    window: { levelDb: 46, spectrum: 'traffic' },
    neighbour: { levelDb: 38.4, spectrum: 'traffic' },
    door: { levelDb: 37.5, spectrum: 'room' },
  },
};

const SILENT_SOUND = { levelDb: 25, spectrum: 'room' };

export const SILENT_ROOM = {
  ...CONCRETE_ROOM,
  positions: {
    centre: SILENT_SOUND,
    window: SILENT_SOUND,
    neighbour: SILENT_SOUND,
    door: SILENT_SOUND,
  },
};
