import { act, renderHook } from "@testing-library/react-native";

import { QueryProvider } from "@/context/QueryProvider";
import { ServicesProvider } from "@/context/ServicesProvider";
import { createRepositories } from "@/lib/storage/createRepositories";
import { getThumbnailDirectory } from "@/lib/storage/patternPaths";
import { createPattern } from "@/test/createPattern";
import { createTestServices } from "@/test/createTestServices";

import { usePatternThumbnail } from "./usePatternThumbnail";

const [pattern, otherPattern] = [createPattern(), createPattern()];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function finishDrawing() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderThumbnail() {
  const services = createTestServices();
  const { patterns } = createRepositories(services);
  await Promise.all([patterns.put(pattern), patterns.put(otherPattern)]);
  const hook = await renderHook((summary) => usePatternThumbnail(summary).data, {
    initialProps: pattern,
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <QueryProvider>{children}</QueryProvider>
      </ServicesProvider>
    ),
  });
  return { ...hook, fileStore: services.fileStore };
}

test("an edited pattern keeps its previous thumbnail until the next is drawn", async () => {
  const { result, rerender } = await renderThumbnail();
  await finishDrawing();
  const previousUri = result.current;

  await rerender({ ...pattern, updatedAt: "2040-01-01T00:00:00.000Z" });

  expect(previousUri).toBeDefined();
  expect(result.current).toBe(previousUri);
});

test("a recycled card never shows another pattern's thumbnail", async () => {
  const { result, rerender } = await renderThumbnail();
  await finishDrawing();

  await rerender(otherPattern);

  expect(result.current).toBeUndefined();
});

test("a card that is recycled before its turn is not drawn", async () => {
  const { rerender, fileStore } = await renderThumbnail();

  await rerender(otherPattern);
  await finishDrawing();

  expect(await fileStore.listDirectory(getThumbnailDirectory(pattern.id))).toEqual([]);
  expect(await fileStore.listDirectory(getThumbnailDirectory(otherPattern.id))).toHaveLength(1);
});
