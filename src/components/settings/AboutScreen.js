import Constants from 'expo-constants';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '../../utils/wording/diagnosis';
import { METHODS } from '../../utils/wording/methods';
import { CREDITS } from '../../utils/wording/settings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/Headings';
import { IconTile } from '../common/IconTile';
import { ListCard, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { TextPair } from '../common/TextPair';

export function AboutScreen() {
  return (
    <Screen title="About">
      <Row gap={14}>
        <IconTile icon={AudioLines} size={56} />
        <TextPair
          title="Hushgrade"
          titleVariant="heading"
          detail={`Version ${Constants.expoConfig.version}`}
        />
      </Row>
      <Notice icon={Info} title="A guide, not proof" message={DISCLAIMER} />
      <SectionHeading title="Your privacy" />
      <ListCard>
        <ListRow
          icon={Mic}
          title="Sound is never recorded"
          message="It is turned into numbers on this phone and thrown away. The meter keeps nothing."
        />
        <ListRow
          icon={Camera}
          title="Video is never recorded"
          message="The camera is only a live view behind the sound map."
        />
        <ListRow
          icon={WifiOff}
          title="Nothing is sent"
          message="There is no account, advertising or tracking. Results leave the phone only when you share them."
        />
      </ListCard>
      <SectionHeading title="How results are worked out" />
      {Object.values(METHODS).map(({ title, text }) => (
        <Card key={title} style={styles.method}>
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{text}</AppText>
        </Card>
      ))}
      <SectionHeading title="Credits" />
      <AppText variant="caption" color="textMuted">
        {CREDITS}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  method: { gap: 4 },
});
