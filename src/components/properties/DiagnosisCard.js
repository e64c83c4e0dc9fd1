import { StyleSheet, useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '../../utils/theme';
import { getSummaryTags } from '../../utils/wording/diagnosis';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { GradeRing } from '../common/GradeRing';
import { Row } from '../common/Row';
import { TextPair } from '../common/TextPair';

/** A list entry with the grade, score and tags of `diagnosis`, which may be missing. */
export function DiagnosisCard({ title, detail, diagnosis, onPress }) {
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const { score = null, grade = null } = diagnosis ?? {};
  const tags = diagnosis ? getSummaryTags(diagnosis) : ['No diagnosis yet'];
  const label = [title, detail, grade && `grade ${grade}, ${score} out of 100`, ...tags]
    .filter(Boolean)
    .join(', ');
  return (
    <Card label={label} onPress={onPress}>
      <Row>
        <GradeRing score={score} grade={grade} />
        <TextPair title={title} titleVariant="subheading" titleLineCount={3} detail={detail} />
        {grade && !hasLargeText && (
          <AppText variant="heading" maxFontSizeMultiplier={1.2} style={styles.score}>
            {score}
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {' /100'}
            </AppText>
          </AppText>
        )}
      </Row>
      <Row gap={6} isWrapping>
        {grade && hasLargeText && <Badge tone="accent" label={`${score} / 100`} />}
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { flexShrink: 0 },
});
