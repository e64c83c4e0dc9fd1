import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

export function FreeStepsCard({ steps }) {
  return (
    <Card>
      <AppText variant="subheading" role="heading">
        Free things to try
      </AppText>
      {steps.map((step) => (
        <Row key={step} gap={8} style={styles.step}>
          <Icon icon={Check} color="accent" size={18} />
          <AppText variant="caption">{step}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
});
