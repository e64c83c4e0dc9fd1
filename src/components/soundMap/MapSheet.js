import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveState } from '../../hooks/useCapture';
import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { formatNumber } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ProgressRing } from '../common/ProgressRing';
import { Row } from '../common/Row';
import { TextPair } from '../common/TextPair';

const MAX_HEIGHT_RATIOS = { full: 0.58, low: 0.45 };
const RING_SIZE = 52;

/**
 * The sheet under the camera view: scrolling children, then the step's `actions`. `controls`
 * (`{ canUndo, onUndo, onRestart }`) are the same in every step. `isLow` leaves more of the view.
 */
export function MapSheet({ actions, controls, isLow = false, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetStyle = {
    backgroundColor: colors.background,
    maxHeight: height * MAX_HEIGHT_RATIOS[isLow ? 'low' : 'full'],
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.sheet, sheetStyle]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
      <Row gap={0} style={styles.controls}>
        <Button
          label="Undo"
          icon={Undo2}
          variant="text"
          isCompact
          isDisabled={!controls.canUndo}
          onPress={controls.onUndo}
        />
        <Button
          label="Start again"
          icon={RotateCcw}
          variant="text"
          isCompact
          onPress={controls.onRestart}
          style={styles.restart}
        />
      </Row>
    </View>
  );
}

/** What to do next, beside an `icon` or a `leading` element. */
export function MapPrompt({ icon, tone, leading, title, detail }) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Row style={styles.prompt}>
      {leading ?? <IconTile icon={icon} tone={tone} size={RING_SIZE} />}
      <TextPair title={title} detail={detail} titleVariant="subheading" />
    </Row>
  );
}

/** The level and progress of the current hold. Its label is constant, to keep a reader silent. */
export function HoldRing({ liveStore, calibrationOffsetDb }) {
  const { levelDb = null, progress = 0 } = useLiveState(liveStore) ?? {};
  return (
    <ProgressRing
      accessible
      role="progressbar"
      aria-label="Measuring"
      progress={progress}
      size={RING_SIZE}
      thickness={5}
    >
      <AppText variant="subheading" maxFontSizeMultiplier={1}>
        {levelDb === null ? '–' : formatNumber(levelDb + calibrationOffsetDb)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
  },
  content: { gap: 10, padding: SIZES.screenMargin, paddingTop: 16, paddingBottom: 12 },
  actions: { gap: 10, paddingHorizontal: SIZES.screenMargin },
  controls: { justifyContent: 'space-evenly', paddingVertical: 2 },
  restart: { flexShrink: 1 },
  // Keeps the sheet, and so the plan above it, from jumping as the prompts change.
  prompt: { minHeight: 62 },
});
