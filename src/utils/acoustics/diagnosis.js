import { classifyReverb } from './reverbClass';
import { calculateIsolation, calculateScore, calculateScoreRange, getGrade } from './score';
import { classifyWall } from './wallClass';
import { findWeakPoint } from './weakPoint';

/** Returns the isolation term, or null without both the centre and the neighbour reading. */
export function getIsolation({ centre, neighbour }) {
  if (!centre || !neighbour) return null;
  return calculateIsolation({ centreDb: centre.laeqDb, neighbourDb: neighbour.laeqDb });
}

/**
 * Returns the derived fields of a diagnosis. `readings` maps a position to its raw reading;
 * `knock` and `clap` may be missing. Without Centre and Neighbour the result is a draft.
 */
export function evaluateDiagnosis({ readings, knock, clap }) {
  const isolation = getIsolation(readings);
  const rt60Sec = clap?.rt60Sec ?? null;
  const wallClass = classifyWall(knock);
  const reverbClass = classifyReverb(rt60Sec);
  const score = isolation === null ? null : calculateScore({ isolation, wallClass, reverbClass });
  return {
    status: score === null ? 'draft' : 'complete',
    score,
    grade: score === null ? null : getGrade(score),
    weakPoint: findWeakPoint(readings),
    wallClass,
    rt60Sec,
    isRt60Approximate: rt60Sec !== null && clap.isApproximate === true,
    reverbClass,
  };
}

/** Returns `{ minScore, maxScore }` for a scored diagnosis with an unmeasured term, or null. */
export function getScoreRange({ readings, wallClass, reverbClass }) {
  const isolation = getIsolation(readings);
  return isolation === null ? null : calculateScoreRange({ isolation, wallClass, reverbClass });
}
