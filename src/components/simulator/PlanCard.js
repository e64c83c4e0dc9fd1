import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describePlan, formatPlanCaption } from '../../utils/wording/plan';
import { ConclusionCard } from './ConclusionCard';

export function PlanCard({ plan, options }) {
  const { title, detail } = describePlan(plan, options.budgetYen);
  useAnnouncement(title);
  return (
    <ConclusionCard
      caption={formatPlanCaption(options)}
      title={title}
      detail={detail}
      isPositive={!plan.emptyCause}
    />
  );
}
