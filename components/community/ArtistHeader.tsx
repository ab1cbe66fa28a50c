import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/hooks/useTextWidth";
import type { Artist } from "@/lib/api/generated/schemas";
import { formatCount } from "@/lib/formatting";

import { Avatar } from "./Avatar";
import { FollowButton } from "./FollowButton";
import { FollowerCount } from "./FollowerCount";

export function ArtistHeader({ artist }: { artist: Artist }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card className="m-1.5 gap-4 p-4">
      <View className={isLargeText ? "gap-3" : "flex-row items-center gap-4"}>
        <Avatar artist={artist} size={72} />
        <View className={`gap-0.5 ${isLargeText ? "" : "flex-1"}`}>
          <Text role="heading" variant="title">
            {artist.displayName}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            <FollowerCount artist={artist} /> · {formatCount(artist.postCount, "post")}
          </Text>
        </View>
      </View>
      <FollowButton artist={artist} isMainAction />
    </Card>
  );
}
