import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useNavigation } from '../../hooks/useNavigation';
import { usePlanOptions } from '../../hooks/usePlanOptions';
import { findIntrusionPaths } from '../../utils/acoustics/intrusionPaths';
import { createPlan } from '../../utils/acoustics/plan';
import { simulateCountermeasures } from '../../utils/acoustics/simulation';
import { listFreeSteps } from '../../utils/wording/plan';
import { AppText } from '../common/AppText';
import { Disclaimer } from '../common/Disclaimer';
import { Screen } from '../common/Screen';
import { CountermeasureCard } from './CountermeasureCard';
import { FreeStepsCard } from './FreeStepsCard';
import { PlanCard } from './PlanCard';
import { PlanOptions } from './PlanOptions';

export function SimulatorScreen() {
  const diagnosis = useDiagnosis();
  const { pushRoute } = useNavigation();
  const { options, updateOptions } = usePlanOptions();
  const items = simulateCountermeasures(diagnosis);
  const plan = createPlan(diagnosis, options);
  const plannedIds = plan.steps.map((step) => step.countermeasureId);
  const freeSteps = <FreeStepsCard steps={listFreeSteps(findIntrusionPaths(diagnosis))} />;

  return (
    <Screen title="What would help">
      <PlanCard plan={plan} options={options} />
      <PlanOptions options={options} onChange={updateOptions} />
      {plan.emptyCause && freeSteps}
      {items.map((item) => (
        <CountermeasureCard
          key={item.countermeasureId}
          item={item}
          maxDeltaDb={items[0].predictedDeltaDb}
          wallClass={diagnosis.wallClass}
          isPlanned={plannedIds.includes(item.countermeasureId)}
          onPress={() => pushRoute(`/diagnoses/${diagnosis.id}/simulator/${item.countermeasureId}`)}
        />
      ))}
      {!plan.emptyCause && freeSteps}
      <AppText variant="caption" color="textMuted">
        Each figure is for the spot where you measured; the room as a whole gains less. Prices are
        rough. Ask your landlord before you drill.
      </AppText>
      <Disclaimer />
    </Screen>
  );
}
