import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ArtistSummary } from "@/lib/api/generated/schemas";

import { RemoteImage } from "./RemoteImage";

type AvatarProps = {
  artist: Pick<ArtistSummary, "displayName" | "avatarUrl">;
  size?: number;
  isPrivate?: boolean;
};

/** The picture, or the name's initial. The name is always beside it. */
export function Avatar({ artist, size = 40, isPrivate }: AvatarProps): ReactNode {
  const [initial = ""] = artist.displayName;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-raised"
      style={{ width: size, height: size }}
    >
      {artist.avatarUrl ? (
        <RemoteImage url={artist.avatarUrl} isPrivate={isPrivate} />
      ) : (
        <Text variant={size > 64 ? "display" : "headline"} color="accent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
