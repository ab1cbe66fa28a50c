import { createApiClient } from "@/lib/api/apiClient";
import { createTestCommunity } from "@/test/community/createTestCommunity";

import { createEventTracker, getScreenEventName } from "./analytics";

function createTracker() {
  const community = createTestCommunity();
  const { services, repositories } = community;
  const client = createApiClient(services);
  const trackEvent = createEventTracker(client, repositories.analytics, services.createId);
  return { ...community, trackEvent };
}

test.each([
  [["(tabs)"], "viewed_patterns"],
  [["(tabs)", "me"], "viewed_me"],
  [["pattern", "[id]", "count"], "viewed_pattern_count"],
  [["shopping-list"], "viewed_shopping_list"],
  [["+not-found"], "viewed_not_found"],
  [["scan"], null],
  [["scan", "review"], null],
  [["convert"], null],
])("the route %j has the event %s", (segments, expectedName) => {
  expect(getScreenEventName(segments)).toBe(expectedName);
});

test("concurrent first events share one anonymous id", async () => {
  const { backend, trackEvent } = createTracker();

  await Promise.all([trackEvent("first"), trackEvent("second")]);

  const [first, second] = backend.state.events;
  expect(first.anonymousId).toBe(second.anonymousId);
});

test("a failed event is dropped", async () => {
  const { backend, trackEvent } = createTracker();
  backend.faults.set("*", "unreachable");
  await trackEvent("first");
  backend.faults.clear();

  await trackEvent("second");

  expect(backend.state.events).toMatchObject([{ name: "second" }]);
});
