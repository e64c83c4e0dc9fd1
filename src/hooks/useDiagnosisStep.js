import { useState } from 'react';

import {
  MAX_FAILED_ATTEMPT_COUNT,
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
 * The attempts of one step. `phase` is "ready", "running", "measured", "disturbed", "failed",
 * "interrupted" or "denied".
 */
export function useDiagnosisStep(stepId) {
  const { createAnalyzer, isImpulse } = STEPS[stepId];
  const capture = useCapture(`diagnosis:${stepId}`);
  const [result, setResult] = useState(null);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);

  function finishAttempt(nextResult) {
    setResult(nextResult);
    if (nextResult.errorCode) setFailedAttemptCount((count) => count + 1);
  }

  function startAttempt() {
    setResult(null);
    capture.startCapture({
      createAnalyzer,
      allowsDigitalSilence: isImpulse,
      onComplete: (analyzerResult) => finishAttempt(rejectOverloadedReading(analyzerResult)),
    });
  }

  return {
    capture,
    phase: getPhase(capture.status, result),
    result,
    canMarkUnmeasured: failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT,
    startAttempt,
    answerDisturbance: (answer) => finishAttempt(resolveDisturbance(result, answer)),
  };
}
