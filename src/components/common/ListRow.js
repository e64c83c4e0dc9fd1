import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TextPair } from './TextPair';
import { Touchable } from './Touchable';

/** A card of ListRows with a separator between them. */
export function ListCard({ children }) {
  const { colors } = useTheme();
  const separatorStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && separatorStyle}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/**
 * A row of a ListCard. With `onPress` the row is one control and ends in a chevron. `trailing`
 * is an element, such as a button, for a row that is not pressed itself.
 */
export function ListRow({ icon, tone, title, message, valueText, trailing, onPress }) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <TextPair title={title} detail={message} titleColor={tone === 'danger' ? 'danger' : 'text'} />
      {valueText && (
        <AppText variant="bodyStrong" style={styles.value}>
          {valueText}
        </AppText>
      )}
      {trailing}
    </>
  );
  const label = [title, valueText, message].filter(Boolean).join(', ');
  if (!onPress) {
    return (
      <View accessible={!trailing} role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, gap: 0 },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
