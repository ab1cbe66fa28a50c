import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import { DEFAULT_STOCK_SETTINGS, type StockSettings } from "@/lib/stock/stockSettings";

import { stockQueryKeys } from "./stockQueryKeys";

/** Returns the defaults until the stored settings have loaded. */
export function useStockSettings(): StockSettings {
  const { stockSettings } = useRepositories();
  const { data } = useQuery({
    queryKey: stockQueryKeys.settings,
    queryFn: stockSettings.read,
    staleTime: Infinity,
  });
  return data ?? DEFAULT_STOCK_SETTINGS;
}

export function useUpdateStockSettings(): UseMutationResult<
  StockSettings,
  Error,
  Partial<StockSettings>
> {
  const { stockSettings } = useRepositories();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) =>
      stockSettings.updateOrRepair((current) => ({ ...current, ...changes })),
    onSuccess: (settings) => queryClient.setQueryData(stockQueryKeys.settings, settings),
  });
}
