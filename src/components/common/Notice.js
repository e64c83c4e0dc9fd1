import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_COLOR_NAMES } from '../../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Row';

/** A tinted message. `isAnnounced` is for one that appears in answer to the user's action. */
export function Notice({ tone = 'accent', icon, title, message, isAnnounced = false, children }) {
  const { foreground, background } = TONE_COLOR_NAMES[tone];
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));
  return (
    <Card color={background} style={styles.card}>
      <Row gap={10} style={styles.row}>
        {icon && <Icon icon={icon} color={foreground} />}
        <Column>
          {title && <AppText variant="bodyStrong">{title}</AppText>}
          {message && <AppText variant="caption">{message}</AppText>}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  row: { alignItems: 'flex-start' },
});
