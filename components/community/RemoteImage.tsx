import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useServices } from "@/context/ServicesProvider";
import { useSession } from "@/context/SessionProvider";
import { useImageFailure } from "@/hooks/community/useImageFailure";
import { createImageHeaders } from "@/lib/api/authorization";

type RemoteImageProps = {
  url: string;
  /** Not approved yet: requested with the member's token, and never cached. */
  isPrivate?: boolean;
  contentFit?: ImageContentFit;
  /** Shown until the image loads, such as a thumbnail that is already cached. */
  placeholderUrl?: string;
};

/** Covers its parent. */
export function RemoteImage({
  url,
  isPrivate = false,
  contentFit = "cover",
  placeholderUrl,
}: RemoteImageProps): ReactNode {
  const { apiUrl } = useServices();
  const session = useSession();
  const { hasFailed, recordFailure } = useImageFailure(url);

  if (hasFailed) {
    if (placeholderUrl) {
      return <RemoteImage url={placeholderUrl} isPrivate={isPrivate} contentFit={contentFit} />;
    }
    return (
      <View className="absolute inset-0 items-center justify-center bg-raised">
        <Icon name="image" size={24} color="muted" />
      </View>
    );
  }

  const headers =
    isPrivate && apiUrl && session ? createImageHeaders(url, apiUrl, session.token) : undefined;
  return (
    <Image
      source={{ uri: url, headers }}
      placeholder={isPrivate ? undefined : placeholderUrl}
      placeholderContentFit={contentFit}
      recyclingKey={url}
      cachePolicy={isPrivate ? "none" : "memory-disk"}
      contentFit={contentFit}
      transition={120}
      onError={recordFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
