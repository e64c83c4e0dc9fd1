import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { SIZES } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** One value. With `stackedName` it takes a whole line and starts with that name. */
function Cell({ cell, spokenPrefix, stackedName }) {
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
        stackedName ? styles.stackedCell : styles.columnCell,
        isBest && { backgroundColor: colors.accentMuted },
      ]}
    >
      {stackedName && (
        <AppText variant="caption" numberOfLines={1} style={styles.stackedName}>
          {stackedName}
        </AppText>
      )}
      {isBest && <Icon icon={Check} color="accent" size={14} />}
      <AppText variant="captionStrong" color={isBest ? 'accent' : textColor} isCentred>
        {isMeasured ? text : '–'}
      </AppText>
    </View>
  );
}

/** The `rows` of buildComparison. Unless `isStacked`, they join the ComparisonHeadings above them. */
export function ComparisonTable({ columns, rows, isStacked }) {
  const { colors } = useTheme();
  const separatorStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <Card style={[styles.table, !isStacked && styles.joinedTable]}>
      {rows.map(({ label, cells }, rowIndex) => (
        <View key={label} style={[styles.row, rowIndex > 0 && separatorStyle]}>
          <AppText variant="caption" color="textMuted" style={styles.rowLabel}>
            {label}
          </AppText>
          <View style={[styles.cells, !isStacked && styles.columnCells]}>
            {cells.map((cell, index) => (
              <Cell
                key={columns[index].id}
                cell={cell}
                spokenPrefix={`${label}, ${columns[index].name}`}
                stackedName={isStacked ? `${index + 1}. ${columns[index].name}` : null}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SIZES.tablePadding, paddingTop: 0, paddingBottom: 4, gap: 0 },
  joinedTable: { marginTop: -SIZES.gap, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  row: { paddingVertical: 8, gap: 3 },
  rowLabel: { paddingHorizontal: 6 },
  cells: { gap: 3 },
  columnCells: { flexDirection: 'row' },
  cell: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 3,
    paddingVertical: 4,
    borderRadius: 12,
  },
  columnCell: { flex: 1, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center' },
  stackedCell: { paddingHorizontal: 6 },
  stackedName: { flex: 1, minWidth: '30%' },
});
