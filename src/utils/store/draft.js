import { roundDb } from '../acoustics/decibels';
import { evaluateDiagnosis } from '../acoustics/diagnosis';
import { replaceDiagnosisChildren, upsertRecord } from './changes';
import { createRecordId } from './records';

export function createPropertyRecord({ name, roomLabel, notes }, timestamp) {
  return {
    id: createRecordId(),
    name,
    roomLabel,
    notes,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function createEmptyDraft({ property, createdAt, calibrationOffsetDb }) {
  return {
    id: createRecordId(),
    createdAt,
    property,
    calibrationOffsetDb,
    readings: {},
    knock: null,
    clap: null,
    soundMaps: [],
    hotspots: [],
    levelDifferenceTests: [],
  };
}

/** Returns an editable copy of a diagnosis from selectDiagnosis. */
export function convertToDraft(diagnosis) {
  const { id, createdAt, property, calibrationOffsetDb, readings, knock } = diagnosis;
  const { rt60Sec, isRt60Approximate, soundMaps, hotspots, levelDifferenceTests } = diagnosis;
  return {
    id,
    createdAt,
    property,
    calibrationOffsetDb,
    readings,
    knock,
    clap: rt60Sec === null ? null : { rt60Sec, isApproximate: isRt60Approximate },
    soundMaps,
    hotspots,
    levelDifferenceTests,
  };
}

/** Returns `draft` with the analyzer's successful `result` as its step `stepId`. */
export function applyStepResult(draft, { stepId, result, calibrationOffsetDb }) {
  const recordIds = { id: createRecordId(), diagnosisId: draft.id };
  if (stepId === 'clap') {
    return { ...draft, clap: { rt60Sec: result.rt60Sec, isApproximate: result.isApproximate } };
  }
  if (stepId === 'knock') {
    const { peakDb, decayMs, lowBandRatio, valid } = result;
    return {
      ...draft,
      knock: { ...recordIds, peakDb: roundDb(peakDb), decayMs, lowBandRatio, valid },
    };
  }
  const reading = {
    ...recordIds,
    position: stepId,
    laeqDb: roundDb(result.laeqDb),
    bands: result.bands.map(roundDb),
    durationSec: Math.round(result.durationSec * 10) / 10,
    secondLevelsDb: result.secondLevelsDb.map(roundDb),
    calibrationOffsetDb,
  };
  return { ...draft, readings: { ...draft.readings, [stepId]: reading } };
}

export function createDiagnosisRecord(draft) {
  return {
    id: draft.id,
    propertyId: draft.property.id,
    createdAt: draft.createdAt,
    ...evaluateDiagnosis(draft),
    calibrationOffsetDb: draft.calibrationOffsetDb,
  };
}

/** Returns `records` with the draft stored, together with its property if that is new. */
export function storeDraft(records, draft, timestamp) {
  const property = records.properties.find(({ id }) => id === draft.property.id) ?? draft.property;
  const withProperty = upsertRecord(records, 'properties', { ...property, updatedAt: timestamp });
  const withDiagnosis = upsertRecord(withProperty, 'diagnoses', createDiagnosisRecord(draft));
  return replaceDiagnosisChildren(withDiagnosis, draft.id, {
    positionReadings: Object.values(draft.readings),
    knockResults: draft.knock ? [draft.knock] : [],
    soundMaps: draft.soundMaps,
    hotspots: draft.hotspots,
    levelDifferenceTests: draft.levelDifferenceTests,
  });
}
