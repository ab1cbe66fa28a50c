import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ArtistHeader } from "@/components/community/ArtistHeader";
import { ContentMenu } from "@/components/community/ContentMenu";
import { PostGallery } from "@/components/community/PostGallery";
import { RequestErrorState } from "@/components/community/RequestErrorState";
import { UnavailableState } from "@/components/community/UnavailableState";
import { EmptyState } from "@/components/ui/EmptyState";
import { GallerySkeleton } from "@/components/ui/GallerySkeleton";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useArtist, useArtistPosts } from "@/hooks/community/useArtist";
import { hasErrorCode } from "@/lib/api/apiError";

export default function ArtistScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useArtist(id);
  const posts = useArtistPosts(id);
  const isNotFound = hasErrorCode(error, "not_found");
  const artist = isNotFound ? undefined : data;

  async function refresh(): Promise<void> {
    await Promise.all([refetch(), posts.refresh()]);
  }

  return (
    <StackScreen title="Artist" actions={<ContentMenu artist={artist} />}>
      {artist ? (
        <PostGallery
          list={{ ...posts, refresh }}
          header={<ArtistHeader artist={artist} />}
          errorTitle="Couldn't load the posts"
          emptyState={
            <EmptyState
              picture="flower"
              title="No posts yet"
              message="Their patterns and finished pieces will show up here."
            />
          }
        />
      ) : isNotFound ? (
        <UnavailableState subject="artist" />
      ) : error ? (
        <RequestErrorState title="Couldn't load this artist" error={error} onRetry={refresh} />
      ) : (
        <View className="flex-1">
          <Skeleton className="mx-4 my-1.5 h-[174px] rounded-card" />
          <GallerySkeleton />
        </View>
      )}
    </StackScreen>
  );
}
