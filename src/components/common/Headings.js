import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The large title and instruction that open a step of a flow. */
export function PageHeading({ title, message }) {
  return (
    <View style={styles.page}>
      <AppText variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
        {title}
      </AppText>
      {message && <AppText color="textMuted">{message}</AppText>}
    </View>
  );
}

export function SectionHeading({ title }) {
  return (
    <AppText variant="subheading" role="heading" style={styles.section}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: { gap: 6 },
  section: { marginTop: 12 },
});
