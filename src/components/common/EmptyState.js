import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A centred empty or error state: an `icon` or `drawing`, what happened, and actions as children. */
export function EmptyState({ icon, tone, drawing, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {drawing ?? <IconTile icon={icon} tone={tone} size={72} />}
      </View>
      <AppText variant="heading" role="heading" isCentred>
        {title}
      </AppText>
      <AppText color="textMuted" isCentred>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 24,
  },
  picture: { alignItems: 'center', marginBottom: 16 },
  actions: { gap: 10, marginTop: 12 },
});
