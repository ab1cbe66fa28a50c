import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/hooks/useTextWidth";
import type { Artist, ArtistSummary } from "@/lib/api/generated/schemas";

import { Avatar } from "./Avatar";
import { FollowButton } from "./FollowButton";
import { FollowerCount } from "./FollowerCount";

type ArtistRowProps = { artist: Artist | ArtistSummary; className?: string };

/** Opens the profile. A full `Artist` also shows the follower count and Follow. */
export function ArtistRow({ artist, className = "" }: ArtistRowProps): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const hasDetails = "followerCount" in artist;
  return (
    <View className={`gap-3 ${isLargeText ? "" : "flex-row items-center"} ${className}`}>
      <Pressable
        role="button"
        aria-label={`Profile of ${artist.displayName}`}
        onPress={() => router.navigate(`/artist/${artist.id}`)}
        className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${isLargeText ? "" : "flex-1"}`}
      >
        <Avatar artist={artist} size={44} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {artist.displayName}
          </Text>
          {hasDetails && (
            <Text variant="caption" color="muted" isTabular>
              <FollowerCount artist={artist} />
            </Text>
          )}
        </View>
      </Pressable>
      {hasDetails && <FollowButton artist={artist} />}
    </View>
  );
}
