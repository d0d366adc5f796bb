import { useState } from 'react';

import { usePlansQuery } from '@/api/queries/plans';
import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/types/premium';

export interface PlanSelection {
  /** Empty while loading and after a failure. */
  plans: Plan[];
  isLoading: boolean;
  selectedPlan: Plan | undefined;
  selectPlan: (planId: string) => void;
  reloadPlans: () => void;
}

export function usePlanSelection(): PlanSelection {
  const { data: plans = [], isFetching, refetch } = usePlansQuery(useServices().billing);
  const [selectedPlanId, selectPlan] = useState<string>();
  return {
    plans,
    isLoading: isFetching && plans.length === 0,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0),
    selectPlan,
    reloadPlans: () => void refetch(),
  };
}
