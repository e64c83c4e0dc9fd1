import catalog from '../../../assets/countermeasures.json';

/** The bundled catalog. docs/methods/countermeasures.md derives each number. */
export const COUNTERMEASURES = catalog;

export function getCountermeasure(countermeasureId) {
  return COUNTERMEASURES.find(({ id }) => id === countermeasureId);
}

/** Returns whether `countermeasure` treats a surface through which noise enters the room. */
export function isSurfaceCountermeasure({ target }) {
  return target !== 'floor' && target !== 'ear';
}

/** Returns whether the figures of `countermeasure` come from another type of wall. */
export function hasWallTypeMismatch({ wallType }, wallClass) {
  return (
    (wallType === 'stud' && wallClass === 'heavy') ||
    (wallType === 'masonry' && wallClass !== 'heavy')
  );
}
