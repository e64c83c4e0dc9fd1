import { getSurfaceOutline, getZone } from '../../src/utils/geometry/surfaceZones';
import { getPlanarDistanceM } from '../../src/utils/geometry/vectors';
import { getMapRecords } from '../../src/utils/soundMap/records';
import { selectMapDraft } from '../../src/utils/store/mapDraftSlice';
import { getSweepPoints } from '../soundMap/framePath';
import { createSoundField } from '../soundMap/soundField';

const SWEEP_CARS = [{ peakSec: 12, halfWidthSec: 1 }];

// Between them, the four surfaces give every finding.
function getField(surface, { positions }) {
  return {
    window: {
      levelDb: Math.max(positions.window.levelDb - 4, 36),
      slits: [
        { start: [0.6, -0.6, 0], end: [0.85, -0.6, 0], excessDb: 13, spectrum: 'hiss' },
        { start: [-0.85, -0.2, 0], end: [-0.85, 0.25, 0], excessDb: 6, spectrum: 'traffic' },
      ],
    },
    door: {
      levelDb: positions.door.levelDb,
      slits: [{ start: [-0.25, -1, 0], end: [0.25, -1, 0], excessDb: 9, spectrum: 'pink' }],
    },
    wall: { ...positions.neighbour, levelDb: positions.neighbour.levelDb + 1 },
    other: { levelDb: 27, spectrum: 'room' },
  }[surface];
}

function createMapSource({ scenario, ownerDetail, sampleRateHz, seed, services, store }) {
  const { surface } = selectMapDraft(store.getState());
  return createSoundField({
    ...getField(surface, scenario.room),
    cars: ownerDetail === 'sweep' && surface === 'window' ? SWEEP_CARS : [],
    getPosition: services.poseSource.getMicrophonePosition,
    sampleRateHz,
    seed,
  });
}

/** Returns a map of `surface` at `levelDb`, with `leaks` as `{ spotIndex, excessDb, dominantBand }`. */
function createDemoMap({ surface, levelDb, dominantBand, leaks }) {
  const points = getSweepPoints(surface);
  const getLeakDb = (position, { spotIndex, excessDb }) =>
    excessDb * 2 ** (-4 * getPlanarDistanceM(position, points[spotIndex]));
  const spots = points.map((position) => ({
    position,
    levelDb: levelDb + Math.max(0, ...leaks.map((leak) => getLeakDb(position, leak))),
  }));
  const map = { surface, mode: 'tracked', spots, dominantBand, calibrationOffsetDb: 0 };
  const hotspots = leaks.map((leak) => {
    const spot = spots[leak.spotIndex];
    return { ...leak, ...spot, zone: getZone(spot.position, getSurfaceOutline(map)) };
  });
  return { ...map, hotspots, finding: leaks.length > 0 ? 'hotspots' : 'even' };
}

const DEMO_MAPS = {
  'demo-koenji': {
    surface: 'window',
    levelDb: 42,
    dominantBand: 'mid',
    leaks: [
      { spotIndex: 7, excessDb: 9.2, dominantBand: 'high' },
      { spotIndex: 2, excessDb: 4.4, dominantBand: 'mid' },
    ],
  },
  'demo-midori': { surface: 'wall', levelDb: 46, dominantBand: 'low', leaks: [] },
};

function addDemoRecords(records) {
  const soundMaps = [...records.soundMaps];
  const hotspots = [...records.hotspots];
  for (const [diagnosisId, options] of Object.entries(DEMO_MAPS)) {
    const mapRecords = getMapRecords(createDemoMap(options));
    soundMaps.push({ id: `${diagnosisId}-map`, diagnosisId, ...mapRecords.soundMap });
    mapRecords.hotspots.forEach((hotspot, index) => {
      hotspots.push({ id: `${diagnosisId}-hotspot-${index}`, diagnosisId, ...hotspot });
    });
  }
  return { ...records, soundMaps, hotspots };
}

export const soundMapFixtures = {
  scenarios: [
    { id: 'camera-denied', label: 'Camera denied', hasDemoData: true, cameraPermission: 'denied' },
    { id: 'no-gyroscope', label: 'No gyroscope', hasDemoData: true, sensorCapability: 'compass' },
    {
      id: 'no-compass',
      label: 'No gyroscope or compass',
      hasDemoData: true,
      sensorCapability: 'none',
    },
  ],
  sourceFactories: { soundMap: createMapSource },
  addDemoRecords,
};
