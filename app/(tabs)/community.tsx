import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FeedEmptyState } from "@/components/community/FeedEmptyState";
import { FeedFilterBar } from "@/components/community/FeedFilterBar";
import { PostGallery } from "@/components/community/PostGallery";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { TabScreen } from "@/components/ui/TabScreen";
import { useSession } from "@/context/SessionProvider";
import { useFeed, type FeedFilters } from "@/hooks/community/useFeed";
import { useGatedAction } from "@/hooks/community/useGatedAction";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { listPostsParamsSearchMax } from "@/lib/api/generated/schemas";

const SEARCH_DELAY_MS = 300;

export default function CommunityScreen(): ReactNode {
  const router = useRouter();
  const tabBarInset = useTabBarInset();
  const runGated = useGatedAction();
  const isSignedIn = useSession() !== null;
  const [selection, setSelection] = useState<FeedFilters>({ kind: "pattern" });
  const [query, setQuery] = useState<string | null>(null);
  const search = useDebouncedValue(query?.trim() || undefined, SEARCH_DELAY_MS);

  if (!isSignedIn && selection.following) setSelection({ kind: selection.kind });
  const { kind, category, following } = selection;
  const filters = { kind, category, following, search };
  const feed = useFeed(filters);

  const isSearching = query !== null;
  const startPublishing = (): void =>
    runGated("publish", () => router.navigate(`/publish?kind=${kind}`));

  return (
    <TabScreen
      title="Community"
      summary="Reviewed by a person"
      actions={
        <>
          <IconButton
            icon={isSearching ? "close" : "search"}
            label={isSearching ? "Close search" : "Search"}
            onPress={() => setQuery(isSearching ? null : "")}
          />
          <IconButton icon="add" label="New post" onPress={startPublishing} />
        </>
      }
    >
      {isSearching && (
        <View className="px-4 pb-2">
          <SearchField
            autoFocus
            placeholder="Search by title"
            maxLength={listPostsParamsSearchMax}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FeedFilterBar filters={selection} onChange={setSelection} />
      <PostGallery
        // Other filters start at the top.
        key={JSON.stringify(filters)}
        list={feed}
        bottomInset={tabBarInset}
        errorTitle="Couldn't load the feed"
        emptyState={
          <FeedEmptyState
            filters={filters}
            onPublish={startPublishing}
            onClearFilters={() => {
              setSelection({ kind });
              setQuery(null);
            }}
          />
        }
      />
    </TabScreen>
  );
}
