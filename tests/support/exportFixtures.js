import { addSampleDiagnosis } from '../../dev/sampleRecords';
import { STREET_SIDE_ROOM, THIN_WALL_ROOM } from '../../dev/scenarios/rooms';
import { addSampleVerification } from '../../dev/scenarios/verification';
import {
  getGridPositions,
  getSurfaceOutline,
  SURFACES,
} from '../../src/utils/geometry/surfaceZones';
import { TONE_BAND_CENTRES_HZ } from '../../src/utils/dsp/tonePlan';
import { getMapRecords } from '../../src/utils/soundMap/records';
import { upsertRecord } from '../../src/utils/store/changes';
import { getUtf8ByteCount, MAX_STORED_BYTE_COUNT } from '../../src/utils/store/persistEngine';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { PROPERTY_TEXT_LIMITS } from '../../src/utils/store/schemas/property';

export const TIMESTAMP = '2027-01-09T12:00:00.000Z';

// By the index of a grid position.
const HOTSPOT_ZONES = { 8: 'bottomRight', 0: 'topLeft', 6: 'bottomLeft' };

/** Returns records with one diagnosis. The options are those of addSampleDiagnosis. */
export function createRecords(options, records = EMPTY_RECORDS) {
  return addSampleDiagnosis(records, {
    id: 'a',
    name: 'Maison',
    room: STREET_SIDE_ROOM,
    ...options,
  });
}

/** Returns `records` with a map of `surface` that has three hotspots. */
export function addSoundMap(records, { id, diagnosisId = 'a', surface }) {
  const spots = getGridPositions(getSurfaceOutline({ mode: 'tap', surface })).map(
    (position, index) => ({
      position,
      levelDb: HOTSPOT_ZONES[index] ? 44 + index : 38 + index / 2,
    }),
  );
  const { soundMap, hotspots } = getMapRecords({
    surface,
    mode: 'tap',
    finding: 'hotspots',
    dominantBand: 'mid',
    calibrationOffsetDb: 0,
    spots,
    hotspots: Object.entries(HOTSPOT_ZONES).map(([index, zone]) => ({
      ...spots[index],
      zone,
      excessDb: spots[index].levelDb - 40,
      dominantBand: 'mid',
    })),
  });
  return hotspots.reduce(
    (current, hotspot, index) =>
      upsertRecord(current, 'hotspots', { id: `${id}-${index}`, diagnosisId, ...hotspot }),
    upsertRecord(records, 'soundMaps', { id, diagnosisId, ...soundMap }),
  );
}

/** Returns `records` with a wall test whose bands rise by 5 dB an octave from `lowestDb`. */
export function addWallTest(
  records,
  { id, diagnosisId = 'a', surface = 'wall', lowestDb = 40, isLowerBound = false },
) {
  const bandDifferences = TONE_BAND_CENTRES_HZ.map((centreHz, index) => ({
    centreHz,
    differenceDb: lowestDb + 5 * index,
    isLowerBound,
  }));
  const test = { id, diagnosisId, createdAt: TIMESTAMP, surface, bandDifferences };
  return upsertRecord(records, 'levelDifferenceTests', test);
}

export function addVerification(records, options) {
  return addSampleVerification(records, {
    diagnosisId: 'a',
    countermeasureId: 'gap-tape',
    extraDropDb: 0.7,
    ...options,
  });
}

function repeatToLength(text, length) {
  return [...text.repeat(length)].slice(0, length).join('');
}

/** Returns a name, room label and notes of the greatest stored length, made of `text`. */
export function createLongestTexts(text) {
  return Object.fromEntries(
    Object.entries(PROPERTY_TEXT_LIMITS).map(([key, limit]) => [key, repeatToLength(text, limit)]),
  );
}

// Its knock fades as slowly as its echo, which adds a caution.
export const ECHOING_ROOM = { ...THIN_WALL_ROOM, clap: { rt60Sec: 0.6 } };

/** Returns `records` with a diagnosis that has more of everything than a report can show. */
export function addFullDiagnosis(records, { id, ...options }) {
  const additions = [
    ...SURFACES.map(
      (surface) => (current) =>
        addSoundMap(current, { id: `${id}-${surface}`, diagnosisId: id, surface }),
    ),
    ...['wall', 'wall', 'door', 'door', 'window', 'window'].map(
      (surface, index) => (current) =>
        addWallTest(current, {
          id: `${id}-${index}`,
          diagnosisId: id,
          surface,
          isLowerBound: index > 1,
        }),
    ),
    ...['second-wall', 'batten-lining', 'foam-panels', 'gap-tape', 'door-seals'].map(
      (countermeasureId) => (current) =>
        addVerification(current, { diagnosisId: id, countermeasureId }),
    ),
  ];
  return additions.reduce(
    (current, addRecord) => addRecord(current),
    createRecords({ id, room: ECHOING_ROOM, calibrationOffsetDb: -2.5, ...options }, records),
  );
}

/** Returns valid records that exceed the store's limit, in a backup of under 5 MB. */
export function createOversizedRecords() {
  const [property] = createRecords(createLongestTexts('寺')).properties;
  const propertyCount = Math.ceil(MAX_STORED_BYTE_COUNT / getUtf8ByteCount(property.notes));
  const properties = Array.from({ length: propertyCount }, (_, index) => ({
    ...property,
    id: `p${index}`,
  }));
  return { ...EMPTY_RECORDS, properties };
}
