import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getQueryClient } from '../api/queryClient';
import { getBilling, type Products } from './billing';
import { refreshEntitlement } from './entitlementChecks';

/** Also checks the entitlement, so that nothing is offered that the user already has. */
export function useProducts(isEnabled = true): UseQueryResult<Products> {
  const runtime = useRuntime();
  return useQuery(
    {
      queryKey: ['products'],
      queryFn() {
        void refreshEntitlement(runtime);
        return getBilling(runtime).getProducts();
      },
      enabled: isEnabled,
    },
    getQueryClient(runtime),
  );
}
