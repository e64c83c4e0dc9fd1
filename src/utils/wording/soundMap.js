import { formatCount, formatSignedDb } from './format';
import { SURFACE_LABELS, SURFACE_NOUNS } from './locations';

export const PITCH_LABELS = { low: 'Low', mid: 'Mid', high: 'High' };

const PITCH_PHRASES = { low: 'Low sound', mid: 'Mid-pitched sound', high: 'High sound' };

const ZONE_PHRASES = {
  topLeft: 'at the top left corner of',
  top: 'at the top edge of',
  topRight: 'at the top right corner of',
  left: 'at the left edge of',
  middle: 'in the middle of',
  right: 'at the right edge of',
  bottomLeft: 'at the bottom left corner of',
  bottom: 'at the bottom edge of',
  bottomRight: 'at the bottom right corner of',
};

/** Returns a phrase such as "at the top edge of the door". `zone` may be null. */
export function describeZone({ surface, zone }) {
  return `${ZONE_PHRASES[zone] ?? 'at the marked spot on'} the ${SURFACE_NOUNS[surface]}`;
}

export function describeHotspot(hotspot) {
  return `${PITCH_PHRASES[hotspot.dominantBand]} ${describeZone(hotspot)}`;
}

export function formatExcess({ excessDb }) {
  return formatSignedDb(excessDb, 0);
}

export function formatMapSummary({ surface, spots }) {
  return `${SURFACE_LABELS[surface]} · ${formatCount(spots.length, 'spot')}`;
}

/** Returns the `title` and `detail` of the finding of a finished surface map. */
export function describeFinding({ finding, surface, dominantBand, hotspots }) {
  const noun = SURFACE_NOUNS[surface];
  switch (finding) {
    case 'hotspots':
      return {
        title: `Noise gets in at ${formatCount(hotspots.length, 'place')}`,
        detail: `Measured twice, and louder than the rest of the ${noun} both times.`,
      };
    case 'even':
      return {
        title: `${PITCH_PHRASES[dominantBand]} across the whole ${noun}`,
        detail: `It is evenly louder here than in the middle of the room, so sealing one gap is unlikely to help.`,
      };
    case 'tooQuiet':
      return {
        title: 'Too quiet to map',
        detail: `Phones cannot hear much under 30 dB. Try when the noise is there, or play the test sound on the other side.`,
      };
    default:
      return {
        title: 'No clear leak',
        detail: `No spot stood out from the rest of the ${noun}. A noise that comes and goes can hide a leak: the test sound, played on the other side, is steadier.`,
      };
  }
}

/** Returns the spoken summary of a drawn surface `map`. */
export function describeMap(map) {
  const summary = `Plan of the ${SURFACE_NOUNS[map.surface]} with ${formatCount(map.spots.length, 'spot')}`;
  return [summary, ...map.hotspots.map(describeHotspot)].join('. ');
}
