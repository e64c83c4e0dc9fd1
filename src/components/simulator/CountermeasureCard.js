import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import { hasPrediction } from '../../utils/acoustics/simulation';
import { describeListItem } from '../../utils/wording/countermeasure';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Row';
import { getCountermeasureIcon } from './countermeasureIcons';

function ReductionBar({ fraction }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

/** One SimulationItem of the list. Its bar is full at `maxDeltaDb`. */
export function CountermeasureCard({ item, maxDeltaDb, wallClass, planBadges, onPress }) {
  const countermeasure = getCountermeasure(item.countermeasureId);
  const { prediction, summary, badge, note, source } = describeListItem(item, wallClass);
  const planLabels = planBadges.map(({ label }) => label);
  const spokenParts = [
    countermeasure.name,
    prediction,
    summary,
    ...planLabels,
    badge,
    note,
    source,
  ];

  return (
    <Card label={spokenParts.filter(Boolean).join(', ')} onPress={() => onPress()}>
      <Row isWrapping style={styles.header}>
        <IconTile
          icon={getCountermeasureIcon(countermeasure)}
          tone={item.effective ? 'accent' : 'neutral'}
        />
        <Column>
          <Row gap={8} isWrapping style={styles.titleRow}>
            <AppText variant="subheading" style={styles.name}>
              {countermeasure.name}
            </AppText>
            <AppText variant="subheading" color={item.effective ? 'accent' : 'textMuted'}>
              {prediction}
            </AppText>
          </Row>
          <AppText variant="caption" color="textMuted">
            {summary}
          </AppText>
        </Column>
      </Row>
      {item.effective && <ReductionBar fraction={item.predictedDeltaDb / maxDeltaDb} />}
      {(planBadges.length > 0 || badge || note) && (
        <Row gap={8} isWrapping style={styles.header}>
          {planBadges.map(({ label, isPlanned }) => (
            <Badge
              key={label}
              label={label}
              icon={isPlanned ? Check : undefined}
              tone={isPlanned ? 'accent' : 'neutral'}
            />
          ))}
          {badge && <Badge label={badge} tone={hasPrediction(item) ? 'danger' : 'neutral'} />}
          {note && (
            <AppText variant="caption" style={styles.note}>
              {note}
            </AppText>
          )}
        </Row>
      )}
      <AppText variant="caption" color="textMuted">
        {source}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  titleRow: { alignItems: 'flex-start', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 110 },
  note: { flexGrow: 1, flexBasis: 150 },
  bar: { height: 6, borderRadius: 3 },
});
