import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLiveState } from '../../hooks/useCapture';
import { selectSettings } from '../../utils/store/selectors';
import { formatNumber } from '../../utils/wording/format';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

/** A ring with a large `valueText` and a small `caption`, spoken as `label`. */
export function ValueRing({ label, progress, valueText, caption, size = 190 }) {
  const valueStyle = { fontSize: size * 0.26, lineHeight: size * 0.32 };
  return (
    <ProgressRing
      accessible
      role="progressbar"
      aria-label={label}
      progress={progress}
      size={size}
      thickness={size / 18}
      style={styles.ring}
    >
      <AppText variant="display" style={valueStyle}>
        {valueText}
      </AppText>
      <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

/** The ring of a capture that has not started. */
export function ReadyRing({ durationSec, size }) {
  return (
    <ValueRing
      label="Not started"
      progress={0}
      valueText={String(durationSec)}
      caption="seconds"
      size={size}
    />
  );
}

/**
 * The live level and progress of a running capture. Its spoken label is constant, so that a
 * screen reader stays silent while the microphone measures.
 */
export function CaptureRing({ liveStore, size }) {
  const liveState = useLiveState(liveStore);
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const levelDb = liveState?.levelDb ?? null;
  return (
    <ValueRing
      label="Measuring"
      size={size}
      progress={liveState?.progress ?? 0}
      valueText={levelDb === null ? '–' : formatNumber(levelDb + calibrationOffsetDb, 1)}
      caption={liveState ? `dB · ${Math.ceil(liveState.remainingSec)} s left` : 'Starting'}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
});
