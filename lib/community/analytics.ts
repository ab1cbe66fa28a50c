import type { ApiClient } from "@/lib/api/apiClient";
import { recordEvent } from "@/lib/api/generated/endpoints";
import type { AnalyticsSettings } from "@/lib/storage/analyticsRecord";
import type { RecordStore } from "@/lib/storage/recordStore";

/** These routes process the user's pictures, which happens without any network call. */
const UNTRACKED_ROUTES = ["scan", "convert"];

/** Matches a segment such as "(tabs)" or "[id]". */
const GROUP_OR_PARAMETER_PATTERN = /^[([]/;

/** The event for a route's segments, such as "viewed_pattern_count", or null if it has none. */
export function getScreenEventName(segments: readonly string[]): string | null {
  const words = segments
    .filter((segment) => !GROUP_OR_PARAMETER_PATTERN.test(segment))
    .flatMap((segment) => segment.match(/[a-z]+/g) ?? []);
  if (UNTRACKED_ROUTES.includes(words[0])) return null;
  return `viewed_${words.join("_") || "patterns"}`;
}

export type TrackEvent = (name: string) => Promise<void>;

/** `anonymousClient` must add no bearer header, which would link the anonymous id to a member. */
export function createEventTracker(
  anonymousClient: ApiClient,
  record: RecordStore<AnalyticsSettings>,
  createId: () => string,
): TrackEvent {
  function addAnonymousId(settings: AnalyticsSettings): AnalyticsSettings {
    const needsId = settings.isEnabled && settings.anonymousId === null;
    return needsId ? { ...settings, anonymousId: createId() } : settings;
  }

  async function sendEvent(name: string): Promise<void> {
    const settings = await record.read();
    if (!settings.isEnabled) return;
    const { anonymousId } = settings.anonymousId ? settings : await record.update(addAnonymousId);
    if (anonymousId) await recordEvent({ anonymousId, name }, { client: anonymousClient });
  }

  // A failed event is dropped.
  return (name) => sendEvent(name).catch(() => undefined);
}
