import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradeRing } from '../common/GradeRing';
import { Row } from '../common/Row';

/** The whole name behind each column's number. */
export function NameKey({ columns }) {
  return (
    <Card>
      {columns.map(({ id, name }, index) => (
        <Row
          key={id}
          gap={10}
          accessible
          role="group"
          aria-label={`${index + 1}: ${name}`}
          style={styles.keyRow}
        >
          <AppText variant="bodyStrong" color="accent" style={styles.keyNumber}>
            {index + 1}
          </AppText>
          <AppText variant="bodyStrong">{name}</AppText>
        </Row>
      ))}
    </Card>
  );
}

/** The top of the table, which stays on screen while the rows scroll. Each cell speaks its own name. */
export function ComparisonHeadings({ columns, isNumbered }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ backgroundColor: colors.background }}>
      <View
        style={[styles.headings, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {columns.map(({ id, name, score, grade }, index) => (
          <View key={id} style={[styles.heading, !isNumbered && styles.namedHeading]}>
            <Row gap={3}>
              {isNumbered && (
                <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </AppText>
              )}
              <GradeRing score={score} grade={grade} size={isNumbered ? 38 : 44} />
            </Row>
            <AppText
              variant="captionStrong"
              isCentred
              numberOfLines={isNumbered ? 2 : undefined}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keyRow: { alignItems: 'flex-start' },
  keyNumber: { flexShrink: 0 },
  headings: {
    flexDirection: 'row',
    gap: 3,
    padding: SIZES.tablePadding,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    borderBottomWidth: 1,
  },
  namedHeading: { paddingHorizontal: 6 },
  heading: { flex: 1, alignItems: 'center', gap: 4 },
});
