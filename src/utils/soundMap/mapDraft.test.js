import * as v from 'valibot';
import { getGridPositions } from '../geometry/surfaceZones';
import {
  addSpot,
  closeLoop,
  finishSpots,
  mapDraftReducer,
  recordHold,
  skipCandidate,
  startMap,
  undoMapChange,
} from '../store/mapDraftSlice';
import { hotspotSchema } from '../store/schemas/hotspot';
import { soundMapSchema } from '../store/schemas/soundMap';
import { describeFinding, describeHotspot } from '../wording/soundMap';
import { getMapStep, MAX_SPOT_COUNT } from './mapDraft';
import { getDraftMap, getMapRecords, getSurfaceMaps } from './records';

const GRID = getGridPositions({ centre: [0, 0, 0], widthM: 1.7, heightM: 1.2 });
const TOP_INDEX = 1;
const BOTTOM_RIGHT_INDEX = 8;
// Octave levels relative to their sum.
const SPECTRA_DB = {
  high: [-30, -25, -20, -14, -9, -5, -5, -7],
  low: [-5, -4, -6.5, -14, -18, -25, -30, -35],
};

const createBands = (levelDb, spectrum = 'high') =>
  SPECTRA_DB[spectrum].map((gainDb) => levelDb + gainDb);
const applyActions = (draft, actions) => actions.reduce(mapDraftReducer, draft);
const recordHolds = (draft, levelsDb) =>
  applyActions(
    draft,
    levelsDb.map((levelDb) => recordHold(createBands(levelDb))),
  );

/** Returns a finished sweep of the grid at `levelDb`, except for the spots in `bandsByIndex`. */
function createSweep(bandsByIndex = {}, { levelDb = 40, spectrum, surface = 'window' } = {}) {
  return applyActions(null, [
    startMap({ surface, mode: 'tracked' }),
    ...GRID.map((position, index) =>
      addSpot({ position, bands: bandsByIndex[index] ?? createBands(levelDb, spectrum) }),
    ),
    finishSpots(),
  ]);
}

function getFinishedMap(draft, roomLevelDb = null) {
  expect(getMapStep(draft).name).toBe('review');
  return getDraftMap(draft, { isFinished: true, roomLevelDb, calibrationOffsetDb: 0 });
}

const loudCornerSweep = createSweep({ [BOTTOM_RIGHT_INDEX]: createBands(49) });

describe('confirmation', () => {
  test('a loud spot asks for a second hold', () => {
    expect(getMapStep(loudCornerSweep)).toEqual({ name: 'confirm', spotIndex: BOTTOM_RIGHT_INDEX });
  });

  test('a spot under 3 dB above the others does not', () => {
    expect(getMapStep(createSweep({ [TOP_INDEX]: createBands(42.9) })).name).toBe('review');
  });

  test('a loud second hold and a quiet comparison make a hotspot', () => {
    const { hotspots } = getFinishedMap(recordHolds(loudCornerSweep, [48, 40]));
    expect(hotspots.map(describeHotspot)).toEqual([
      'High sound at the bottom right corner of the window',
    ]);
  });

  test('a quiet second hold leaves no clear leak', () => {
    expect(getFinishedMap(recordHolds(loudCornerSweep, [40]), 30).finding).toBe('noClearLeak');
  });

  test('two loud holds that disagree ask for a third', () => {
    expect(getMapStep(recordHolds(loudCornerSweep, [44])).name).toBe('confirm');
  });

  test('a passing sound at one spot makes another candidate need a third hold', () => {
    const draft = createSweep({ 0: createBands(51), 8: createBands(47) });
    expect(getMapStep(recordHolds(draft, [40, 47]))).toEqual({ name: 'confirm', spotIndex: 8 });
  });

  test('a candidate under 6 dB needs a third hold', () => {
    const draft = createSweep({ [TOP_INDEX]: createBands(45) });
    expect(getMapStep(recordHolds(draft, [45]))).toEqual({ name: 'confirm', spotIndex: TOP_INDEX });
  });

  test('a leak under a median that traffic lifted is found once a hold shows the traffic', () => {
    const liftedSpots = Object.fromEntries([1, 2, 3, 4].map((index) => [index, createBands(42)]));
    const draft = createSweep({ ...liftedSpots, 0: createBands(51), 8: createBands(44) });
    expect(getMapStep(recordHolds(draft, [42]))).toEqual({ name: 'confirm', spotIndex: 8 });
  });

  test('a sound that has started everywhere makes no hotspot', () => {
    expect(getFinishedMap(recordHolds(loudCornerSweep, [49, 49])).hotspots).toEqual([]);
  });

  test('a skipped candidate is no hotspot', () => {
    expect(getFinishedMap(mapDraftReducer(loudCornerSweep, skipCandidate())).hotspots).toEqual([]);
  });

  test('only the three strongest leaks are kept, in order', () => {
    const draft = createSweep({
      0: createBands(45),
      2: createBands(51),
      6: createBands(47),
      8: createBands(49),
    });
    const { hotspots } = getFinishedMap(recordHolds(draft, [51, 49, 47, 40]));
    expect(hotspots.map(({ zone }) => zone)).toEqual(['topRight', 'bottomRight', 'bottomLeft']);
  });

  test('a spot that is within the scatter of an unsteady sound is no leak', () => {
    const draft = createSweep(
      [35, 43, 37, 40, 41, 36, 45, 40, 39].map((levelDb) => createBands(levelDb)),
    );
    expect(getFinishedMap(draft, 30).finding).toBe('noClearLeak');
  });

  test('the bass that a corner adds by reflection is no leak', () => {
    const cornerBands = createBands(40, 'low').map(
      (levelDb, index) => levelDb + (index < 3 ? 8 : 0),
    );
    const draft = createSweep(
      { [BOTTOM_RIGHT_INDEX]: cornerBands },
      { spectrum: 'low', surface: 'wall' },
    );
    expect(getFinishedMap(draft).hotspots).toEqual([]);
  });
});

describe('findings without a hotspot', () => {
  const wallSweep = createSweep({}, { spectrum: 'low', surface: 'wall' });

  test('an even wall that is louder than the room is loud all over', () => {
    expect(describeFinding(getFinishedMap(wallSweep, 35)).title).toBe(
      'Low sound across the whole wall',
    );
  });

  test('an even wall at the level of the room has no clear leak', () => {
    expect(getFinishedMap(wallSweep, 39.5).finding).toBe('noClearLeak');
  });

  test('levels at the noise of the microphone are too quiet to map', () => {
    expect(getFinishedMap(createSweep({}, { levelDb: 29 }), 25).finding).toBe('tooQuiet');
  });

  test('they store no hotspot for the simulator', () => {
    expect(getMapRecords(getFinishedMap(wallSweep, 35)).hotspots).toEqual([]);
  });
});

describe('the draft', () => {
  const emptyDraft = mapDraftReducer(null, startMap({ surface: 'wall', mode: 'tap' }));
  const addSpots = (xValuesM) =>
    applyActions(
      emptyDraft,
      xValuesM.map((x) => addSpot({ position: [x, 0, 0] })),
    );

  test('a position beside an earlier spot adds none', () => {
    expect(addSpots([0, 0.1]).spots).toHaveLength(1);
  });

  test('four spots cannot be finished', () => {
    expect(getMapStep(mapDraftReducer(addSpots([0, 1, 2, 3]), finishSpots())).name).toBe('mark');
  });

  test('the spot limit moves on to measuring', () => {
    const draft = addSpots(Array.from({ length: MAX_SPOT_COUNT + 5 }, (_, index) => index));
    expect([draft.spots.length, getMapStep(draft).name]).toEqual([MAX_SPOT_COUNT, 'measure']);
  });

  test('closing the loop spreads the drift over the spots', () => {
    const { spots } = mapDraftReducer(addSpots([0, 1, 2, 3, 4]), closeLoop([0, 0.25, 0]));
    expect(spots.map(({ position }) => position[1])).toEqual(
      [0, -0.05, -0.1, -0.15, -0.2].map((y) => expect.closeTo(y)),
    );
  });

  test('closing the loop twice corrects the drift once', () => {
    const draft = mapDraftReducer(addSpots([0, 1, 2, 3, 4]), closeLoop([0, 0.25, 0]));
    expect(mapDraftReducer(draft, closeLoop([0, 0.25, 0]))).toEqual(draft);
  });

  test('closing the loop far from the first spot moves no spot', () => {
    const draft = addSpots([0, 1, 2, 3, 4]);
    expect(mapDraftReducer(draft, closeLoop([4, 0, 0])).spots).toEqual(draft.spots);
  });

  test('undo takes back the last hold', () => {
    expect(mapDraftReducer(recordHolds(loudCornerSweep, [48]), undoMapChange())).toEqual(
      loudCornerSweep,
    );
  });
});

test('the records of a map match their schemas and give the map back', () => {
  const map = getFinishedMap(recordHolds(loudCornerSweep, [48, 40]));
  const { soundMap, hotspots } = getMapRecords(map);
  const ids = { id: 'a', diagnosisId: 'b' };
  const [storedMap] = getSurfaceMaps({
    soundMaps: [v.parse(soundMapSchema, { ...ids, ...soundMap })],
    hotspots: hotspots.map((hotspot) => v.parse(hotspotSchema, { ...ids, ...hotspot })),
  });
  expect(storedMap.hotspots).toMatchObject([
    { position: [0.85, -0.6, 0], excessDb: expect.closeTo(8, 0) },
  ]);
});
