import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

/** The answer that opens a screen. It is filled with the accent colour when `isPositive`. */
export function ConclusionCard({ caption, title, detail, isPositive, children }) {
  const textColor = isPositive ? 'onAccent' : 'text';
  return (
    <Card color={isPositive ? 'accent' : 'surfaceMuted'} style={styles.card}>
      <AppText variant="caption" color={textColor}>
        {caption}
      </AppText>
      <AppText variant="heading" role="heading" color={textColor}>
        {title}
      </AppText>
      <AppText color={textColor}>{detail}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, padding: 18 },
});
