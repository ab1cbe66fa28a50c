import { z } from "zod";

import { createTestServices } from "@/test/createTestServices";

import { createRecordStore } from "./recordStore";

const COUNTER = { key: "counter", version: 1, schema: z.int(), defaultValue: 0 };

test("concurrent updates all apply", async () => {
  const store = createRecordStore(createTestServices().keyValueStore, COUNTER);
  await Promise.all([1, 2, 3].map((amount) => store.update((total) => total + amount)));
  expect(await store.read()).toBe(6);
});

test("an update never replaces a value that cannot be read", async () => {
  const { keyValueStore } = createTestServices();
  await keyValueStore.setItem("counter", "{");

  await Promise.allSettled([createRecordStore(keyValueStore, COUNTER).update(() => 1)]);

  expect(await keyValueStore.getItem("counter")).toBe("{");
});

test("updateOrRepair replaces a corrupt value, starting from the default", async () => {
  const { keyValueStore } = createTestServices();
  await keyValueStore.setItem("counter", "{");

  await createRecordStore(keyValueStore, COUNTER).updateOrRepair((total) => total + 1);

  expect(await createRecordStore(keyValueStore, COUNTER).read()).toBe(1);
});

test("updateOrRepair never replaces a value from a newer release", async () => {
  const { keyValueStore } = createTestServices();
  await keyValueStore.setItem("counter", '{"formatVersion":2,"data":5}');

  const update = createRecordStore(keyValueStore, COUNTER).updateOrRepair(() => 1);

  await expect(update).rejects.toMatchObject({ reason: "newer_version" });
});
