import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { Product } from '@/services/billing/types';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  // Prices and the right to a trial change, so nothing is kept for the next visit.
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0, retry: false });
}
