import { sumLevelsDb } from '../src/utils/acoustics/decibels';
import { applyStepResult, createEmptyDraft, storeDraft } from '../src/utils/store/draft';

// Relative A-weighted octave levels, 63 Hz to 8 kHz.
const BAND_SHAPES_DB = {
  room: [-15, -7, -3, 0, 0, -2, -6, -12],
  traffic: [-14, -10, -6, -2, 0, -2, -8, -18],
  bass: [-2, 0, -3, -12, -18, -22, -26, -30],
};

function createPositionResult({ levelDb, spectrum }) {
  const shapeDb = BAND_SHAPES_DB[spectrum];
  return {
    laeqDb: levelDb,
    bands: shapeDb.map((relativeDb) => relativeDb + levelDb - sumLevelsDb(shapeDb)),
    durationSec: 10,
    secondLevelsDb: Array.from({ length: 10 }, (_, index) => levelDb + (index % 2 ? 0.1 : -0.1)),
  };
}

/**
 * Returns `records` with one more diagnosis, as if `room` (see scenarios/rooms.js) had been
 * measured. Its id is `id` and, unless `propertyId` is given, its property's is `${id}-property`.
 */
export function addSampleDiagnosis(
  records,
  {
    id,
    room,
    name,
    roomLabel = '',
    notes = '',
    propertyId = `${id}-property`,
    createdAt = '2027-01-09T12:00:00.000Z',
    calibrationOffsetDb = 0,
  },
) {
  const stepResults = [
    ...Object.entries(room.positions).map(([stepId, sound]) => [
      stepId,
      createPositionResult(sound),
    ]),
    room.knock && ['knock', { ...room.knock, lowBandRatio: 0.8, valid: true }],
    room.clap && ['clap', { rt60Sec: room.clap.rt60Sec, isApproximate: false }],
  ].filter(Boolean);
  const property = { id: propertyId, name, roomLabel, notes, createdAt, updatedAt: createdAt };
  const draft = stepResults.reduce(
    (current, [stepId, result]) =>
      applyStepResult(current, { stepId, result, calibrationOffsetDb }),
    { ...createEmptyDraft({ property, createdAt, calibrationOffsetDb }), id },
  );
  return storeDraft(records, draft, createdAt);
}
