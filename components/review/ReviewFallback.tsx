import type { QueryStatus } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";

import { DiscardScanSheet } from "./DiscardScanSheet";

/** Review without a draft: it is loading, it cannot be read, or there is none. */
export function ReviewFallback({ status }: { status: QueryStatus }): ReactNode {
  const router = useRouter();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <StackScreen title="Check colors">
      {status === "pending" && (
        <View className="flex-1 gap-3 p-4">
          <Skeleton className="flex-1 rounded-card" />
          <Skeleton className="h-14 rounded-card" />
          <Skeleton className="h-44 rounded-card" />
        </View>
      )}
      {status === "error" && (
        <EmptyState
          picture="warning"
          title="Couldn't open this scan"
          message="It is damaged, or from a newer version of Peglight. Your patterns are not affected."
        >
          <Button label="Discard scan" variant="danger" onPress={() => setIsDiscarding(true)} />
        </EmptyState>
      )}
      {status === "success" && (
        <EmptyState picture="camera" title="No scan to check" message="Scan a chart first.">
          <Button label="Scan" icon="scan" onPress={() => router.replace("/scan")} />
        </EmptyState>
      )}
      {isDiscarding && <DiscardScanSheet onClose={() => setIsDiscarding(false)} />}
    </StackScreen>
  );
}
