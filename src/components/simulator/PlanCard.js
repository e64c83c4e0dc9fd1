import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describePlan, formatPlanCaption } from '../../utils/wording/plan';
import { Button } from '../common/Button';
import { ConclusionCard } from '../common/ConclusionCard';
import { Row } from '../common/Row';

/** The plan, with a button to each of its measures or, without an intrusion path, to the map. */
export function PlanCard({ plan, options, onOpenCountermeasure, onOpenMap }) {
  const { title, detail } = describePlan(plan, options.budgetYen);
  const buttons = plan.steps.map(({ countermeasure: { id, name } }) => ({
    label: `See ${name.toLowerCase()}`,
    onPress: () => onOpenCountermeasure(id),
  }));
  if (plan.emptyCause === 'noIntrusionPath') {
    buttons.push({ label: 'Map the room', icon: Scan, onPress: onOpenMap });
  }
  useAnnouncement(title);
  return (
    <ConclusionCard
      caption={formatPlanCaption(options)}
      title={title}
      detail={detail}
      isPositive={!plan.emptyCause}
    >
      {buttons.length > 0 && (
        <Row gap={8} isWrapping style={styles.buttons}>
          {buttons.map((button) => (
            <Button
              key={button.label}
              variant="raised"
              isCompact
              style={styles.button}
              {...button}
            />
          ))}
        </Row>
      )}
    </ConclusionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 7 },
  button: { maxWidth: '100%' },
});
