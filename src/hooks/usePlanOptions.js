import { useLocation } from 'react-router-native';

import { useNavigation } from './useNavigation';

const DEFAULT_PLAN_OPTIONS = { budgetYen: 30000, isDrillingAllowed: false };

/** Keeps the plan's options in the history entry, so they survive a visit to another screen. */
export function usePlanOptions() {
  const { pathname, state } = useLocation();
  const { replaceRoute } = useNavigation();
  const options = state?.planOptions ?? DEFAULT_PLAN_OPTIONS;
  const updateOptions = (changes) =>
    replaceRoute(pathname, { planOptions: { ...options, ...changes } });
  return { options, updateOptions };
}
