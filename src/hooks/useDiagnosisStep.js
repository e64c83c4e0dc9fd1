import { useState } from 'react';

import {
  MAX_FAILED_TRY_COUNT,
  STEPS,
  rejectOverloadedReading,
  resolveDisturbance,
} from '../utils/capture/diagnosisSteps';
import { useCapture } from './useCapture';

function getPhase(captureStatus, result) {
  if (captureStatus !== 'idle') return captureStatus;
  if (!result) return 'ready';
  if (result.errorCode) return 'failed';
  return result.isDisturbed ? 'disturbed' : 'measured';
}

/**
 * The tries of one step. `phase` is "ready", "running", "measured", "disturbed", "failed",
 * "interrupted" or "denied".
 */
export function useDiagnosisStep(stepId) {
  const { createAnalyzer, isImpulse } = STEPS[stepId];
  const capture = useCapture(`diagnosis:${stepId}`);
  const [result, setResult] = useState(null);
  const [failedTryCount, setFailedTryCount] = useState(0);

  function finishTry(nextResult) {
    setResult(nextResult);
    if (nextResult.errorCode) setFailedTryCount((count) => count + 1);
  }

  function startTry() {
    setResult(null);
    capture.startCapture({
      createAnalyzer,
      allowsDigitalSilence: isImpulse,
      onComplete: (analyzerResult) => finishTry(rejectOverloadedReading(analyzerResult)),
    });
  }

  return {
    capture,
    phase: getPhase(capture.status, result),
    result,
    canMarkUnmeasured: failedTryCount >= MAX_FAILED_TRY_COUNT,
    startTry,
    answerDisturbance: (answer) => finishTry(resolveDisturbance(result, answer)),
  };
}
