import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SIZES } from '../../utils/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenFrame } from '../common/ScreenFrame';

/** Replaces the whole app after a failed load or a crash. It needs no router. */
export function FailureScreen({ title, message, onRetry }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SIZES.screenMargin },
});
