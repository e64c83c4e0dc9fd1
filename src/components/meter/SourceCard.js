import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Car from 'lucide-react-native/icons/car';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ear from 'lucide-react-native/icons/ear';
import Fan from 'lucide-react-native/icons/fan';
import Leaf from 'lucide-react-native/icons/leaf';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';

import { useLiveState } from '../../hooks/useCapture';
import { getSourceWording } from '../../utils/wording/meter';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SpokenOnDemand } from './SpokenOnDemand';

const SOURCE_TILES = {
  traffic: { icon: Car },
  speech: { icon: MessagesSquare },
  machinery: { icon: Fan },
  music: { icon: Music },
  quiet: { icon: Leaf },
  other: { icon: AudioWaveform },
  uncertain: { icon: CircleQuestionMark, tone: 'neutral' },
  unknown: { icon: Ear, tone: 'neutral' },
};

export function SourceCard({ meter: { liveStore, isRunning } }) {
  const sourceGuess = useLiveState(liveStore, (state) => state?.sourceGuess);
  const confidence = useLiveState(liveStore, (state) => state?.confidence);
  const isOverloaded = useLiveState(liveStore, (state) => state?.isOverloaded);
  const { kind, label, confidenceText } = getSourceWording({
    sourceGuess,
    confidence,
    isRunning,
    isOverloaded,
  });
  const caption = isRunning || !sourceGuess ? 'Sounds like' : 'Last sounded like';
  return (
    <SpokenOnDemand
      name="What it sounds like"
      description={[caption, label, confidenceText].filter(Boolean).join(', ')}
      isLive={isRunning}
    >
      <Card style={styles.card}>
        <Row>
          <IconTile {...SOURCE_TILES[kind]} />
          <Row gap={6} isWrapping style={styles.texts}>
            <View style={styles.guess}>
              <AppText variant="caption" color="textMuted">
                {caption}
              </AppText>
              <AppText variant="subheading">{label}</AppText>
            </View>
            {confidenceText && <Badge label={confidenceText} tone="accent" />}
          </Row>
        </Row>
      </Card>
    </SpokenOnDemand>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  texts: { flex: 1, justifyContent: 'space-between' },
  guess: { maxWidth: '100%' },
});
