import { getMapRecords } from '../soundMap/records';
import { saveDiagnosisChildren } from './diagnosisActions';
import { createRecordId } from './records';

function replaceSurfaceRecords(diagnosis, surface, newRecords) {
  const replaceRecords = (name) => [
    ...diagnosis[name].filter((record) => record.surface !== surface),
    ...newRecords[name].map((record) => ({
      id: createRecordId(),
      diagnosisId: diagnosis.id,
      ...record,
    })),
  ];
  return saveDiagnosisChildren(diagnosis.id, {
    soundMaps: replaceRecords('soundMaps'),
    hotspots: replaceRecords('hotspots'),
  });
}

/** Saves a finished surface `map` in place of the diagnosis's earlier map of that surface. */
export function saveSurfaceMap(diagnosis, map) {
  const { soundMap, hotspots } = getMapRecords(map);
  return replaceSurfaceRecords(diagnosis, map.surface, { soundMaps: [soundMap], hotspots });
}

export function deleteSurfaceMap(diagnosis, surface) {
  return replaceSurfaceRecords(diagnosis, surface, { soundMaps: [], hotspots: [] });
}
