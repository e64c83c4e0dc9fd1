import { roundDb } from '../src/utils/acoustics/decibels';
import { TEST_SURFACES } from '../src/utils/acoustics/levelDifference';
import { TONE_BAND_CENTRES_HZ } from '../src/utils/dsp/tonePlan';
import { getMapRecords } from '../src/utils/soundMap/records';
import { COLLECTION_NAMES, createRecordId, EMPTY_RECORDS } from '../src/utils/store/records';
import { PROPERTY_TEXT_LIMITS } from '../src/utils/store/schemas/property';
import { addSampleDiagnosis } from './sampleRecords';
import { CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM } from './scenarios/rooms';
import { addSampleVerification } from './scenarios/verification';
import { createRandom } from './signals/random';

const ROOMS = [CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM];
const SPOT_COUNT = 20;
const HOTSPOT_COUNT = 3;
const FIRST_CREATED_MS = Date.parse('2027-01-01T00:00:00.000Z');
const HOUR_MS = 3_600_000;

function createMapRecords(surface, random) {
  const spots = Array.from({ length: SPOT_COUNT }, () => ({
    position: [random.getUniform(-1, 1), random.getUniform(-1, 1), 0],
    levelDb: random.getUniform(40, 50),
  }));
  const hotspots = spots.slice(0, HOTSPOT_COUNT).map((spot) => ({
    ...spot,
    zone: 'bottomRight',
    excessDb: random.getUniform(3, 9),
    dominantBand: 'high',
  }));
  return getMapRecords({
    surface,
    mode: 'tracked',
    finding: 'hotspots',
    dominantBand: 'mid',
    calibrationOffsetDb: 2.5,
    spots,
    hotspots,
  });
}

function createWallTest(surface, createdAt, random) {
  const bandDifferences = TONE_BAND_CENTRES_HZ.map((centreHz) => ({
    centreHz,
    differenceDb: roundDb(random.getUniform(30, 60)),
    isLowerBound: false,
  }));
  return { surface, createdAt, bandDifferences };
}

function createFullProperty(index, random) {
  const diagnosisId = createRecordId();
  const createdAt = new Date(FIRST_CREATED_MS + index * HOUR_MS).toISOString();
  const addIds = (record) => ({ ...record, id: createRecordId(), diagnosisId });
  const measured = addSampleDiagnosis(EMPTY_RECORDS, {
    id: diagnosisId,
    propertyId: createRecordId(),
    createdAt,
    room: random.pickItem(ROOMS),
    name: `${index}`.padStart(PROPERTY_TEXT_LIMITS.name, '桜新町ガーデン'),
    roomLabel: ''.padEnd(PROPERTY_TEXT_LIMITS.roomLabel, '洋室'),
    notes: ''.padEnd(PROPERTY_TEXT_LIMITS.notes, '駅まで徒歩五分。'),
    calibrationOffsetDb: 2.5,
  });
  const { verifications } = ['gap-tape', 'soundproof-curtains'].reduce(
    (records, countermeasureId) =>
      addSampleVerification(records, { diagnosisId, countermeasureId, extraDropDb: 0.7 }),
    measured,
  );
  const maps = TEST_SURFACES.map((surface) => createMapRecords(surface, random));
  return {
    ...measured,
    soundMaps: maps.map(({ soundMap }) => addIds(soundMap)),
    hotspots: maps.flatMap(({ hotspots }) => hotspots.map(addIds)),
    levelDifferenceTests: TEST_SURFACES.map((surface) =>
      addIds(createWallTest(surface, createdAt, random)),
    ),
    verifications: verifications.map(addIds),
  };
}

/**
 * Returns records of `propertyCount` fully used properties. Each has Japanese text at every limit,
 * all six steps, three maps with three hotspots each, three wall tests and two verifications.
 */
export function createFullRecords(propertyCount) {
  const random = createRandom(propertyCount);
  const properties = Array.from({ length: propertyCount }, (_, index) =>
    createFullProperty(index, random),
  );
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    properties.flatMap((records) => records[name]),
  ]);
  return { ...EMPTY_RECORDS, ...Object.fromEntries(collections) };
}
