import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/SessionProvider";
import { useFollowToggle } from "@/hooks/community/useFollowToggle";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import type { Artist } from "@/lib/api/generated/schemas";

type FollowButtonProps = { artist: Artist; isMainAction?: boolean };

/** Renders nothing for the member's own profile. */
export function FollowButton({ artist, isMainAction = false }: FollowButtonProps): ReactNode {
  const { isFollowing, toggleFollowing } = useFollowToggle(artist);
  const isOnline = useIsOnline();
  if (useSession()?.memberId === artist.id) return null;

  const label = isFollowing ? "Unfollow" : "Follow";
  const followVariant = isMainAction ? "primary" : "outline";
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${artist.displayName}`}
      variant={isFollowing ? "secondary" : followVariant}
      size={isMainAction ? "regular" : "small"}
      isDisabled={!isOnline}
      onPress={toggleFollowing}
    />
  );
}
