import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';

import { useRingSize } from '../../hooks/useRingSize';
import { MAX_PLAYBACK_SEC, useTestSound } from '../../hooks/useTestSound';
import { formatCount, formatDuration } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ValueRing } from '../common/CaptureRing';
import { Card } from '../common/Card';
import { PageHeading } from '../common/Headings';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ShareTestSoundButton } from './ShareTestSoundButton';

const STOP_NOTICES = {
  paused: {
    title: 'Paused by a call or another app',
    message: 'If it does not come back, press Stop and play it again.',
  },
  timeout: {
    title: 'Stopped after ten minutes',
    message: 'If the other phone was still listening, play the sound again and repeat that step.',
  },
  background: {
    title: 'Stopped when you left the app',
    message: 'Keep Hushgrade open and the screen on while the sound plays.',
  },
  failed: {
    title: 'The sound could not be played',
    message: 'End any call and try again, or send the file to another phone.',
  },
};

export function TestSoundScreen() {
  const { isActive, isPaused, remainingSec, endReason, startSound, stopSound } = useTestSound();
  const ringSize = useRingSize();
  const stopNotice = STOP_NOTICES[isActive && isPaused ? 'paused' : endReason];
  const footer = isActive ? (
    <Button label="Stop" icon={Square} onPress={stopSound} />
  ) : (
    <Button label="Play test sound" icon={Play} onPress={startSound} />
  );
  return (
    <Screen title="Test sound" footer={footer}>
      <PageHeading
        title={isActive ? 'Leave this phone here' : 'Play a steady sound'}
        message={
          isActive
            ? 'Turn it up, then keep its volume and its place the same until the other phone has finished.'
            : 'Another phone listens to it, to test a wall, find a gap or check a fix.'
        }
      />
      {stopNotice && <Notice tone="warning" icon={CircleAlert} isAnnounced {...stopNotice} />}
      {!isActive && (
        <Notice
          tone={stopNotice ? 'neutral' : 'warning'}
          icon={Volume2}
          title="This is loud"
          message="It plays even in silent mode. Disconnect headphones, keep it away from ears, children and pets, and tell the neighbours first."
        />
      )}
      <View style={styles.countdown}>
        <ValueRing
          label={`Stops after ${formatCount(Math.ceil((isActive ? remainingSec : MAX_PLAYBACK_SEC) / 60), 'minute')}`}
          progress={isActive ? remainingSec / MAX_PLAYBACK_SEC : 0}
          valueText={isActive ? formatDuration(remainingSec) : String(MAX_PLAYBACK_SEC / 60)}
          caption={isActive ? 'until it stops' : 'minutes'}
          size={ringSize}
        />
      </View>
      <Card>
        <AppText variant="bodyStrong">No Hushgrade on the second phone?</AppText>
        <AppText variant="caption" color="textMuted">
          Send it the file and play it on repeat in any music player.
        </AppText>
        <ShareTestSoundButton />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center', paddingVertical: 8 },
});
