import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ShoppingListView } from "@/components/shopping/ShoppingListView";
import { StockFallback } from "@/components/stock/StockFallback";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePatternListing } from "@/hooks/patterns/usePatternListing";
import { useStock } from "@/hooks/stock/useStock";

export default function ShoppingListScreen(): ReactNode {
  const router = useRouter();
  const { patternId } = useLocalSearchParams<{ patternId?: string }>();
  const { data: stock } = useStock();
  const { data: listing, isError, refetch } = usePatternListing();

  if (stock && listing && listing.summaries.length > 0) {
    const initialIds = patternId === undefined ? [] : [patternId];
    return <ShoppingListView summaries={listing.summaries} initialIds={initialIds} stock={stock} />;
  }

  return (
    <StackScreen title="Shopping list">
      {isError ? (
        <ErrorState
          title="Couldn't load your patterns"
          message="They are still on this phone."
          onRetry={refetch}
        />
      ) : stock && listing ? (
        <EmptyState
          picture="sparkle"
          title="No patterns yet"
          message="Scan or draw one, and we'll list the beads to buy."
        >
          <Button label="Go to Patterns" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      ) : (
        <StockFallback />
      )}
    </StackScreen>
  );
}
