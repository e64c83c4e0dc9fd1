import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

/** Figures side by side. `stats` are `{ label, valueText, color }`; `color` is optional. */
export function StatRow({ stats }) {
  return (
    <Row gap={8} isWrapping>
      {stats.map(({ label, valueText, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}`}
          style={styles.stat}
        >
          <AppText variant="caption" color="textMuted" isCentred>
            {label}
          </AppText>
          <AppText variant="heading" color={color} isCentred>
            {valueText}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
});
