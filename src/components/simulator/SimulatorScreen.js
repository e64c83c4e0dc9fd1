import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useNavigation } from '../../hooks/useNavigation';
import { usePlanOptions } from '../../hooks/usePlanOptions';
import { findIntrusionPaths } from '../../utils/acoustics/intrusionPaths';
import { createPlan } from '../../utils/acoustics/plan';
import { hasPrediction, simulateCountermeasures } from '../../utils/acoustics/simulation';
import { listFreeSteps, listPlanBadges } from '../../utils/wording/plan';
import { AppText } from '../common/AppText';
import { Disclaimer } from '../common/Disclaimer';
import { SectionHeading } from '../common/Headings';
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
  const effectiveItems = items.filter((item) => item.effective);
  const ineffectiveItems = items.filter((item) => !item.effective && hasPrediction(item));
  const unpredictedItems = items.filter((item) => !hasPrediction(item));
  const freeSteps = <FreeStepsCard steps={listFreeSteps(findIntrusionPaths(diagnosis))} />;

  const openCountermeasure = (id) => pushRoute(`/diagnoses/${diagnosis.id}/simulator/${id}`);
  const renderCard = (item) => (
    <CountermeasureCard
      key={item.countermeasureId}
      item={item}
      maxDeltaDb={items[0].predictedDeltaDb}
      wallClass={diagnosis.wallClass}
      planBadges={listPlanBadges(item, plan, options)}
      onPress={() => openCountermeasure(item.countermeasureId)}
    />
  );

  return (
    <Screen title="What would help">
      <PlanCard
        plan={plan}
        options={options}
        onOpenCountermeasure={openCountermeasure}
        onOpenMap={() => pushRoute(`/diagnoses/${diagnosis.id}/map`)}
      />
      <PlanOptions options={options} onChange={updateOptions} />
      {plan.emptyCause && freeSteps}
      {effectiveItems.map(renderCard)}
      {!plan.emptyCause && freeSteps}
      {ineffectiveItems.length > 0 && <SectionHeading title="Unlikely to help here" />}
      {ineffectiveItems.map(renderCard)}
      {unpredictedItems.length > 0 && <SectionHeading title="Not enough to go on" />}
      {unpredictedItems.map(renderCard)}
      <AppText variant="caption" color="textMuted">
        Each figure is for the spot where you measured; the room as a whole gains less. Prices are
        rough. Ask your landlord before you drill.
      </AppText>
      <Disclaimer />
    </Screen>
  );
}
