import BrickWall from 'lucide-react-native/icons/brick-wall';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFindings } from '../../utils/wording/diagnosis';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListCard, ListRow } from '../common/ListRow';
import { SURFACE_ICONS } from '../common/surfaceIcons';

const WEAK_POINT_ICONS = { ...SURFACE_ICONS, unknown: ScanSearch };

// The width that one character of a finding's value needs across all three cards.
const WIDTH_PER_CHARACTER = 44;

/** The weak point, wall and echo: three cards side by side, or rows where those would not fit. */
export function FindingCards({ diagnosis }) {
  const { width, fontScale } = useWindowDimensions();
  const icons = {
    weakPoint: WEAK_POINT_ICONS[diagnosis.weakPoint],
    wall: BrickWall,
    reverb: Waves,
  };
  const findings = getFindings(diagnosis);
  const longestWordLength = Math.max(
    8,
    ...findings.flatMap(({ valueText }) => valueText.split(' ').map((word) => word.length)),
  );

  if (width < longestWordLength * WIDTH_PER_CHARACTER * fontScale) {
    return (
      <ListCard>
        {findings.map(({ id, label, valueText, detail }) => (
          <ListRow key={id} icon={icons[id]} title={`${label}: ${valueText}`} message={detail} />
        ))}
      </ListCard>
    );
  }
  return (
    <View style={styles.row}>
      {findings.map(({ id, label, valueText, detail }) => (
        <Card
          key={id}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}. ${detail}`}
          style={styles.card}
        >
          <Icon icon={icons[id]} color="accent" />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="subheading">{valueText}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  card: { flex: 1, gap: 0, paddingVertical: 12, paddingLeft: 12, paddingRight: 6 },
  label: { marginTop: 6 },
});
