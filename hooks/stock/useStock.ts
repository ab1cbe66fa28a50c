import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import type { Stock } from "@/lib/stock/stock";

import { stockQueryKeys } from "./stockQueryKeys";

/** Read quantities from the data with `getQuantity` or `listOwnedBeads`. */
export function useStock(): UseQueryResult<Stock> {
  const { stock } = useRepositories();
  return useQuery({ queryKey: stockQueryKeys.stock, queryFn: stock.read, staleTime: Infinity });
}
