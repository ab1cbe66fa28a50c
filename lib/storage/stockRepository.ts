import type { Services } from "@/lib/services/types";
import { EMPTY_STOCK, stockSchema, type Stock } from "@/lib/stock/stock";
import { applyStockChange, invertStockChange, type StockChange } from "@/lib/stock/stockChange";

import { createRecordStore, type RecordStore } from "./recordStore";

type AppliedStockChange = { stock: Stock; undoChange: StockChange };

export type StockRepository = RecordStore<Stock> & {
  /** The stock is one record, so a kill leaves all of `change` applied or none of it. */
  apply(change: StockChange): Promise<AppliedStockChange>;
};

export function createStockRepository({
  keyValueStore,
}: Pick<Services, "keyValueStore">): StockRepository {
  const store = createRecordStore(keyValueStore, {
    key: "stock",
    version: 1,
    schema: stockSchema,
    defaultValue: EMPTY_STOCK,
  });

  return {
    ...store,
    async apply(change) {
      let previousStock = EMPTY_STOCK;
      const stock = await store.update((current) => {
        previousStock = current;
        return applyStockChange(current, change, new Date().toISOString());
      });
      return { stock, undoChange: invertStockChange(change, previousStock, stock) };
    },
  };
}
