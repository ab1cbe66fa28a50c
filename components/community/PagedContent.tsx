import type { FlashListProps } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, RefreshControl, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/theme";
import type { PagedList } from "@/hooks/community/usePagedList";

import { ConnectionBanner } from "./ConnectionBanner";
import { RequestErrorState } from "./RequestErrorState";

export type PagedStateProps<Item> = {
  list: PagedList<Item>;
  errorTitle: string;
  emptyState: ReactNode;
  /** Scrolls with the items, and stays above the other states. */
  header?: ReactElement;
  /** The height of the tab bar, in points. */
  bottomInset?: number;
};

type PagedContentProps<Item> = PagedStateProps<Item> & {
  skeleton: ReactNode;
  children: (listProps: Omit<FlashListProps<Item>, "renderItem">) => ReactNode;
};

/** Gives a list its loading, error, empty and offline states, endless scroll and pull to refresh. */
export function PagedContent<Item>({
  list: { items, error, isRefreshing, refresh, nextPageStatus, loadNextPage },
  errorTitle,
  emptyState,
  header,
  bottomInset = 0,
  skeleton,
  children,
}: PagedContentProps<Item>): ReactNode {
  // The system's tab bar mounts every tab, and a hidden one would pulse until it is opened.
  const loadingState = useIsFocused() ? skeleton : null;

  if (!items?.length) {
    const pendingState = items && nextPageStatus !== "loading" ? emptyState : loadingState;
    return (
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        {header && <View className="px-2.5">{header}</View>}
        {error ? (
          <RequestErrorState title={errorTitle} error={error} onRetry={refresh} />
        ) : (
          pendingState
        )}
      </View>
    );
  }

  const footer = (
    <View className="min-h-16 items-center justify-center">
      {nextPageStatus === "loading" ? (
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      ) : (
        <Button
          label={nextPageStatus === "error" ? "Couldn't load more. Try again" : "Load more"}
          variant="plain"
          size="small"
          onPress={loadNextPage}
        />
      )}
    </View>
  );

  return (
    <>
      <ConnectionBanner
        error={error}
        onRetry={refresh}
        detail="Showing what you last saw."
        className="px-4 pb-1.5 pt-1"
      />
      {children({
        data: items,
        ListHeaderComponent: header,
        ListFooterComponent: nextPageStatus === "none" ? null : footer,
        onEndReachedThreshold: 1.5,
        onEndReached: () => nextPageStatus === "idle" && !error && loadNextPage(),
        refreshControl: (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        ),
      })}
    </>
  );
}
