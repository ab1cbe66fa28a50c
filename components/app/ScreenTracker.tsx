import { useSegments } from "expo-router";
import { useEffect } from "react";

import { useTrackEvent } from "@/hooks/community/useAnalytics";
import { getScreenEventName } from "@/lib/community/analytics";

/** Sends an anonymous event for each screen that is shown. */
export function ScreenTracker(): null {
  const trackEvent = useTrackEvent();
  const eventName = getScreenEventName(useSegments());
  useEffect(() => {
    if (eventName !== null) void trackEvent(eventName);
  }, [eventName, trackEvent]);
  return null;
}
