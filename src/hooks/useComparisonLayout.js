import { useWindowDimensions } from 'react-native';

import { SIZES } from '../utils/theme';

// Column widths at normal text size. Under the first, a heading cannot hold a whole name. Under the
// second, the longest word of a value no longer fits.
const MIN_NAMED_COLUMN_WIDTH = 100;
const MIN_COLUMN_WIDTH = 62;
const MAX_COLUMN_NAME_LENGTH = 30;

/**
 * Returns how the table shows `columns`: "named" under their whole names, "numbered" under
 * shortened names with a key, or "stacked" with one line for each value.
 */
export function useComparisonLayout(columns) {
  const { width, fontScale } = useWindowDimensions();
  const tableWidth =
    Math.min(width, SIZES.maxContentWidth) - 2 * (SIZES.screenMargin + SIZES.tablePadding);
  const columnWidth = tableWidth / columns.length / fontScale;
  if (columnWidth < MIN_COLUMN_WIDTH) return 'stacked';
  const areNamesShort = columns.every(({ name }) => name.length <= MAX_COLUMN_NAME_LENGTH);
  return columnWidth >= MIN_NAMED_COLUMN_WIDTH && areNamesShort ? 'named' : 'numbered';
}
