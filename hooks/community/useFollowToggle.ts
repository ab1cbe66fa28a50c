import { useCommunity } from "@/context/SessionProvider";
import { followArtist, unfollowArtist } from "@/lib/api/generated/endpoints";
import type { Artist } from "@/lib/api/generated/schemas";
import { setFollowing } from "@/lib/community/posts";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useCacheChange } from "./useCacheChange";
import { useGatedAction } from "./useGatedAction";
import { useOptimisticToggle } from "./useOptimisticToggle";

type FollowToggle = Pick<Artist, "isFollowing" | "followerCount"> & { toggleFollowing: () => void };

export function useFollowToggle(artist: Artist): FollowToggle {
  const { client } = useCommunity();
  const changeCache = useCacheChange();
  const runGated = useGatedAction();
  const { pendingValue, setValue } = useOptimisticToggle(`follow:${artist.id}`, async (isOn) => {
    await (isOn ? followArtist : unfollowArtist)(artist.id, { client });
    // The Following list keeps an unfollowed artist until it is reopened, which allows an undo.
    await changeCache({
      updateArtist: (cached) => (cached.id === artist.id ? setFollowing(cached, isOn) : cached),
      staleKeys: [communityQueryKeys.feed({ following: true }), communityQueryKeys.account],
    });
  });

  const { isFollowing, followerCount } = setFollowing(artist, pendingValue ?? artist.isFollowing);
  return {
    isFollowing,
    followerCount,
    toggleFollowing: () => runGated("follow", () => setValue(!isFollowing)),
  };
}
