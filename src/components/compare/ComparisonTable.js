import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradeRing } from '../common/GradeRing';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

const TABLE_PADDING = 10;
const CELL_GAP = 3;

// Column widths at normal text size. Under the first, names move to a numbered key. Under the
// second, the longest word of a value no longer fits, so each row's cells stack.
const MIN_NAMED_COLUMN_WIDTH = 100;
const MIN_COLUMN_WIDTH = 62;
const MAX_COLUMN_NAME_LENGTH = 30;

function NameKey({ columns }) {
  return (
    <Card>
      {columns.map(({ id, name }, index) => (
        <Row key={id} gap={10} style={styles.keyRow}>
          <AppText variant="bodyStrong" color="accent" style={styles.keyNumber}>
            {index + 1}
          </AppText>
          <AppText variant="bodyStrong">{name}</AppText>
        </Row>
      ))}
    </Card>
  );
}

function Cell({ cell, spokenPrefix, numberPrefix }) {
  const { colors } = useTheme();
  const { text, isMeasured, isBest } = cell;
  const textColor = isMeasured ? 'text' : 'textMuted';
  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenPrefix}: ${text}${isBest ? ', best' : ''}`}
      style={[
        styles.cell,
        !numberPrefix && styles.column,
        isBest && { backgroundColor: colors.accentMuted },
      ]}
    >
      {isBest && <Icon icon={Check} color="accent" size={14} />}
      <AppText variant="captionStrong" color={isBest ? 'accent' : textColor} isCentred>
        {numberPrefix}
        {isMeasured ? text : '–'}
      </AppText>
    </View>
  );
}

/** The rows of buildComparison under one heading for each of its `columns`. */
export function ComparisonTable({ columns, rows }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const tableWidth =
    Math.min(width, SIZES.maxContentWidth) - 2 * (SIZES.screenMargin + TABLE_PADDING);
  const columnWidth = tableWidth / columns.length / fontScale;
  const isStacked = columnWidth < MIN_COLUMN_WIDTH;
  const hasNamedColumns =
    columnWidth >= MIN_NAMED_COLUMN_WIDTH &&
    columns.every(({ name }) => name.length <= MAX_COLUMN_NAME_LENGTH);

  return (
    <>
      {!hasNamedColumns && <NameKey columns={columns} />}
      <Card style={styles.table}>
        <View style={styles.cells}>
          {columns.map(({ id, name, score, grade }, index) => (
            <View key={id} style={[styles.column, styles.heading]}>
              <GradeRing score={score} grade={grade} />
              <AppText
                variant={hasNamedColumns ? 'captionStrong' : 'bodyStrong'}
                color={hasNamedColumns ? 'text' : 'accent'}
                isCentred
              >
                {hasNamedColumns ? name : index + 1}
              </AppText>
            </View>
          ))}
        </View>
        {rows.map(({ label, cells }) => (
          <View key={label} style={[styles.row, { borderTopColor: colors.border }]}>
            <AppText variant="caption" color="textMuted" style={styles.rowLabel}>
              {label}
            </AppText>
            <View style={isStacked ? styles.stackedCells : styles.cells}>
              {cells.map((cell, index) => (
                <Cell
                  key={columns[index].id}
                  cell={cell}
                  spokenPrefix={`${label}, ${columns[index].name}`}
                  numberPrefix={isStacked ? `${index + 1}: ` : null}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  keyRow: { alignItems: 'flex-start' },
  keyNumber: { flexShrink: 0 },
  table: { paddingHorizontal: TABLE_PADDING, gap: 8 },
  heading: { alignItems: 'center', gap: 4 },
  row: { borderTopWidth: 1, paddingTop: 8, gap: 3 },
  rowLabel: { paddingHorizontal: 6 },
  cells: { flexDirection: 'row', gap: CELL_GAP },
  stackedCells: { gap: CELL_GAP },
  column: { flex: 1 },
  cell: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 3,
    paddingVertical: 4,
    borderRadius: 12,
  },
});
