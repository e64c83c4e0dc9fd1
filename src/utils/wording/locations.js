export const POSITION_LABELS = {
  centre: 'Room centre',
  window: 'By the window',
  neighbour: 'Neighbour wall',
  door: 'By the door',
};

export const POSITION_NOUNS = {
  centre: 'room centre',
  window: 'window',
  neighbour: 'wall',
  door: 'door',
};

export const SURFACE_LABELS = { window: 'Window', wall: 'Wall', door: 'Door', other: 'Other' };

export const SURFACE_NOUNS = { window: 'window', wall: 'wall', door: 'door', other: 'surface' };
