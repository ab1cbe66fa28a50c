import type { ReactNode } from "react";

import { useFollowToggle } from "@/hooks/community/useFollowToggle";
import type { Artist } from "@/lib/api/generated/schemas";
import { formatCount } from "@/lib/formatting";

/** Text such as "12 followers", which counts a pending follow. Place it inside a `Text`. */
export function FollowerCount({ artist }: { artist: Artist }): ReactNode {
  return formatCount(useFollowToggle(artist).followerCount, "follower");
}
