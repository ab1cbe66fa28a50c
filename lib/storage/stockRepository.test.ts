import type { StockChange } from "@/lib/stock/stockChange";
import { createBeadCounts, getQuantities } from "@/test/createStock";
import { createTestServices } from "@/test/createTestServices";

import { createRepositories } from "./createRepositories";
import { createStockRepository } from "./stockRepository";

const ADDITION: StockChange = { mode: "add", beadCounts: createBeadCounts({ A1: 1, H7: 2 }) };

test("concurrent changes are all stored", async () => {
  const services = createTestServices();
  const repository = createStockRepository(services);

  await Promise.all([
    repository.apply(ADDITION),
    repository.apply(ADDITION),
    repository.apply(ADDITION),
  ]);

  expect(getQuantities(await createStockRepository(services).read())).toEqual({ A1: 3, H7: 6 });
});

test("a change is one write, so a kill cannot apply half of it", async () => {
  const services = createTestServices();
  const setItem = jest.spyOn(services.keyValueStore, "setItem");

  await createStockRepository(services).apply({
    ...ADDITION,
    subtractedAt: { [services.createId()]: "2027-01-10T12:00:00.000Z" },
  });

  expect(setItem).toHaveBeenCalledTimes(1);
});

test("version 1 of the stock opens", async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem(
    "stock",
    '{"formatVersion":1,"data":{"items":{"A1":{"quantity":150,"updatedAt":"2027-01-10T12:00:00.000Z"}},"subtractedAt":{}}}',
  );

  expect(getQuantities(await createStockRepository(services).read())).toEqual({ A1: 150 });
});

test("version 1 of the settings opens", async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem(
    "stock-settings",
    '{"formatVersion":1,"data":{"brand":"hama","bagSize":500}}',
  );

  expect(await createRepositories(services).stockSettings.read()).toEqual({
    brand: "hama",
    bagSize: 500,
  });
});
