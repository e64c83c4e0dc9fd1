export const NORMAL_MIN_RT60_SEC = 0.3;
export const NORMAL_MAX_RT60_SEC = 0.7;

/** Returns "dead", "normal", "live" or, where `rt60Sec` is null, "unmeasured". */
export function classifyReverb(rt60Sec) {
  if (rt60Sec === null) return 'unmeasured';
  if (rt60Sec < NORMAL_MIN_RT60_SEC) return 'dead';
  return rt60Sec <= NORMAL_MAX_RT60_SEC ? 'normal' : 'live';
}
