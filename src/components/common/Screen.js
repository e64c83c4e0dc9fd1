import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigation } from '../../hooks/useNavigation';
import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

/**
 * A screen above the tabs. Its header button and the system's gestures call `onBack`, which goes
 * back by default. `closeLabel` turns the button into a cross. See ScreenBody for other props.
 */
export function Screen({ title, closeLabel, onBack, headerAction, ...bodyProps }) {
  const { goBack } = useNavigation();
  const leaveScreen = () => (onBack ?? goBack)();
  useAnnouncement(title);
  return (
    <ScreenFrame onBack={leaveScreen}>
      <Row gap={4} style={styles.header}>
        <IconButton
          label={closeLabel ?? 'Back'}
          icon={closeLabel ? X : ChevronLeft}
          onPress={leaveScreen}
        />
        <AppText
          variant="subheading"
          role="heading"
          isCentred
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{headerAction}</View>
      </Row>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 8 },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
