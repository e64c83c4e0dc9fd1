import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getMapStep } from '../utils/soundMap/mapDraft';
import { getDraftMap } from '../utils/soundMap/records';
import { selectSettings } from '../utils/store/selectors';
import { useDiagnosis } from './useDiagnosis';

/** Returns the current `step` of a map `draft`, and the surface `map` that shows it. */
export function useMapDraft(draft) {
  const roomLevelDb = useDiagnosis().readings.centre?.laeqDb ?? null;
  const { calibrationOffsetDb } = useSelector(selectSettings);
  return useMemo(() => {
    const step = getMapStep(draft);
    const isFinished = step.name === 'review';
    return { step, map: getDraftMap(draft, { isFinished, roomLevelDb, calibrationOffsetDb }) };
  }, [calibrationOffsetDb, draft, roomLevelDb]);
}
