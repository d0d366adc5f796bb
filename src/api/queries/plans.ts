import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BillingService } from '@/services/billing';
import type { Plan } from '@/types/premium';

export function usePlansQuery(billing: BillingService): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}
