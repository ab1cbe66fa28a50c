import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useRepositories } from "@/context/ServicesProvider";
import type { StockChange } from "@/lib/stock/stockChange";

import { stockQueryKeys } from "./stockQueryKeys";

/** The function stores a change, and resolves with the change that undoes it. */
export function useChangeStock(): (change: StockChange) => Promise<StockChange> {
  const repository = useRepositories().stock;
  const queryClient = useQueryClient();
  return useCallback(
    async (change) => {
      const { stock, undoChange } = await repository.apply(change);
      queryClient.setQueryData(stockQueryKeys.stock, stock);
      return undoChange;
    },
    [repository, queryClient],
  );
}
