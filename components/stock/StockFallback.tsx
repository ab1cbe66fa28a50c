import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useRepositories } from "@/context/ServicesProvider";
import { stockQueryKeys } from "@/hooks/stock/stockQueryKeys";
import { useStock } from "@/hooks/stock/useStock";
import { StoredDataError } from "@/lib/storage/versionedJson";

const SKELETON_ROW_COUNT = 7;

const ERROR_MESSAGES = {
  corrupt: "The saved quantities are damaged. A backup brings them back.",
  newer_version: "It was saved by a newer version of Peglight. Update the app to open it.",
  unknown: "It's still on this phone.",
};

/** What a screen shows in place of its content while the stock loads, or if it cannot be read. */
export function StockFallback(): ReactNode {
  const router = useRouter();
  const { error, refetch } = useStock();
  const { stock } = useRepositories();
  const queryClient = useQueryClient();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  if (!error) {
    return (
      <Card accessible aria-label="Loading" className="m-4 gap-6 p-3.5">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-[34px] w-[34px] rounded-full" />
            <Skeleton className="h-3.5 w-1/3 rounded-full" />
          </View>
        ))}
      </Card>
    );
  }

  const reason = error instanceof StoredDataError ? error.reason : "unknown";
  return (
    <EmptyState picture="warning" title="Couldn't load your stock" message={ERROR_MESSAGES[reason]}>
      {reason === "corrupt" ? (
        <>
          <Button label="Restore" onPress={() => router.navigate("/backup")} />
          <Button
            label="Start over"
            variant="secondary"
            onPress={() => setIsConfirmingReset(true)}
          />
        </>
      ) : (
        <Button label="Try again" onPress={refetch} />
      )}
      {isConfirmingReset && (
        <ConfirmSheet
          title="Start with an empty stock?"
          description="Every color goes back to 0. Your patterns stay as they are."
          confirmLabel="Empty the stock"
          isDestructive
          onConfirm={stock.clear}
          onDone={() => queryClient.invalidateQueries({ queryKey: stockQueryKeys.stock })}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </EmptyState>
  );
}
