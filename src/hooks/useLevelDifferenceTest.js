import { useState } from 'react';

import { compareSides } from '../utils/acoustics/levelDifference';
import { createRecordId, formatTimestamp } from '../utils/store/records';
import { useServices } from './useServices';

const INITIAL_STATE = { step: 'setup', sourceResult: null, test: null, errorCode: null };

/**
 * The guided wall test of one diagnosis. `step` goes "setup", "source", "receiver", "result".
 * When the receiver side hears nothing, "confirmSilence" comes before "result", because a signal
 * that has stopped looks the same as a very good wall. `test` is the unsaved record.
 */
export function useLevelDifferenceTest(diagnosisId) {
  const { clock } = useServices();
  const [surface, setSurface] = useState('wall');
  const [{ step, sourceResult, test, errorCode }, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((state) => ({ ...state, ...changes }));

  function completeReceiverSide(receiverResult) {
    const { bandDifferences, errorCode } = compareSides(sourceResult, receiverResult);
    if (errorCode) return updateState({ errorCode });
    const createdAt = formatTimestamp(clock.now());
    updateState({
      step: bandDifferences.every((band) => band.isLowerBound) ? 'confirmSilence' : 'result',
      test: { id: createRecordId(), diagnosisId, createdAt, surface, bandDifferences },
    });
  }

  function completeSide(result) {
    if (result.errorCode) updateState({ errorCode: result.errorCode });
    else if (step === 'source') updateState({ step: 'receiver', sourceResult: result });
    else completeReceiverSide(result);
  }

  return {
    step,
    surface,
    test,
    errorCode,
    setSurface,
    completeSide,
    clearError: () => updateState({ errorCode: null }),
    finishSetup: () => updateState({ step: 'source' }),
    acceptSilence: () => updateState({ step: 'result' }),
    rejectSilence: () => updateState({ step: 'receiver', test: null, errorCode: 'signalLost' }),
    restartTest: () => setState(INITIAL_STATE),
  };
}
