import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { NewCanvasSheet } from "@/components/editor/NewCanvasSheet";
import { PatternGallery } from "@/components/pattern/PatternGallery";
import { PatternSearchBar } from "@/components/pattern/PatternSearchBar";
import { UnreadablePatternsBanner } from "@/components/pattern/UnreadablePatternsBanner";
import { ResumeScanCard } from "@/components/scan/ResumeScanCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { GallerySkeleton } from "@/components/ui/GallerySkeleton";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { TabScreen } from "@/components/ui/TabScreen";
import { usePatternListing } from "@/hooks/patterns/usePatternListing";
import { usePatternsSummaryLine } from "@/hooks/patterns/usePatternsSummaryLine";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { searchSummaries } from "@/lib/pattern/patternSummary";

/** The floating Scan button with its margins, in points. */
const FLOATING_BUTTON_SPACE = 76;

export default function PatternsScreen(): ReactNode {
  const router = useRouter();
  const tabBarInset = useTabBarInset();
  const { data: listing, isError, refetch } = usePatternListing();
  const [query, setQuery] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<"newPattern" | "newCanvas" | null>(null);

  const summaries = listing?.summaries ?? [];
  const summaryLine = usePatternsSummaryLine(summaries);
  const hasPatterns = summaries.length > 0;
  const isSearching = query !== null;
  const closeSearch = (): void => setQuery(null);
  // A query that outlived the last pattern would hide the next one.
  if (isSearching && !hasPatterns) closeSearch();
  const startScan = (): void => router.navigate("/scan");
  const startPicture = (): void => router.navigate("/convert");

  const emptyState = (
    <View className="flex-1" style={{ paddingBottom: tabBarInset }}>
      {hasPatterns ? (
        <EmptyState picture="magnifier" title="No matches" message="No pattern has that name.">
          <Button label="Show all" variant="secondary" onPress={closeSearch} />
        </EmptyState>
      ) : (
        <EmptyState
          picture="sparkle"
          title="No patterns yet"
          message="Scan a chart to count its beads, or draw your own."
        >
          <Button label="Scan" icon="scan" onPress={startScan} />
          <Button
            label="Draw"
            icon="pencil"
            variant="secondary"
            onPress={() => setOpenSheet("newCanvas")}
          />
          <Button
            label="Start from a picture"
            variant="plain"
            size="small"
            className="w-full"
            onPress={startPicture}
          />
        </EmptyState>
      )}
    </View>
  );

  return (
    <TabScreen
      title="Patterns"
      summary={hasPatterns ? summaryLine : "Saved on this phone"}
      actions={
        hasPatterns && (
          <>
            <IconButton
              icon={isSearching ? "close" : "search"}
              label={isSearching ? "Close search" : "Search"}
              onPress={() => setQuery(isSearching ? null : "")}
            />
            <IconButton icon="add" label="New pattern" onPress={() => setOpenSheet("newPattern")} />
          </>
        )
      }
    >
      {isSearching && <PatternSearchBar query={query} onChange={setQuery} onClose={closeSearch} />}
      <ResumeScanCard />
      <UnreadablePatternsBanner ids={listing?.unreadableIds ?? []} />
      {listing ? (
        <PatternGallery
          summaries={isSearching ? searchSummaries(summaries, query) : summaries}
          bottomInset={tabBarInset + FLOATING_BUTTON_SPACE}
          emptyState={emptyState}
        />
      ) : isError ? (
        <ErrorState
          title="Couldn't load your patterns"
          message="They are still on this phone."
          onRetry={refetch}
        />
      ) : (
        <GallerySkeleton />
      )}
      {hasPatterns && !isSearching && (
        <View
          className="absolute self-center rounded-full"
          style={{ bottom: tabBarInset + 14, boxShadow: "0 6px 20px rgba(0, 0, 0, 0.55)" }}
        >
          <Button label="Scan" icon="scan" onPress={startScan} />
        </View>
      )}
      {openSheet === "newPattern" && (
        <MenuSheet
          title="New pattern"
          onClose={() => setOpenSheet(null)}
          items={[
            {
              icon: "scan",
              title: "Scan a chart",
              subtitle: "Read a printed or saved chart",
              onPress: startScan,
            },
            {
              icon: "image",
              title: "From a picture",
              subtitle: "Turn a photo or drawing into beads",
              onPress: startPicture,
            },
            {
              icon: "pencil",
              title: "New canvas",
              subtitle: "Draw bead by bead",
              onPress: () => setOpenSheet("newCanvas"),
            },
          ]}
        />
      )}
      {openSheet === "newCanvas" && <NewCanvasSheet onClose={() => setOpenSheet(null)} />}
    </TabScreen>
  );
}
