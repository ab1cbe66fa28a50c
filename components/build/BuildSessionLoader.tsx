import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useResetBuildProgress } from "@/hooks/build/useBuildProgress";
import { useStoredBuildSession } from "@/hooks/build/useStoredBuildSession";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import { StoredDataError } from "@/lib/storage/versionedJson";

import { BuildScreen } from "./BuildScreen";
import { StartOverSheet } from "./StartOverSheet";

function describeReadError(error: Error): string {
  return error instanceof StoredDataError && error.reason === "newer_version"
    ? "It was saved by a newer version of Peglight. Update the app to carry on."
    : "The saved progress couldn't be read. The pattern itself is fine.";
}

/** Gives Build its empty, loading and unreadable states. */
export function BuildSessionLoader({ pattern }: { pattern: Pattern }): ReactNode {
  const router = useRouter();
  const { data: storedSession, error, refetch } = useStoredBuildSession(pattern);
  const reset = useResetBuildProgress(pattern.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasBeads = pattern.cells.some((cell) => cell !== EMPTY_CELL);

  return (
    <>
      {hasBeads && storedSession !== undefined ? (
        <BuildScreen pattern={pattern} storedSession={storedSession} />
      ) : (
        <StackScreen title={pattern.name}>
          {!hasBeads ? (
            <EmptyState
              picture="sparkle"
              title="Nothing to build yet"
              message="This pattern has no beads. Draw a few, then come back."
            >
              <Button label="Draw" onPress={() => router.dismissTo(`/pattern/${pattern.id}`)} />
            </EmptyState>
          ) : error ? (
            <EmptyState
              picture="warning"
              title="Couldn't open your progress"
              message={describeReadError(error)}
            >
              <Button label="Try again" onPress={refetch} />
              <Button
                label="Start over"
                variant="secondary"
                onPress={() => setIsConfirming(true)}
              />
            </EmptyState>
          ) : (
            <View accessible aria-label="Loading" className="gap-4 p-4">
              <Skeleton className="aspect-square rounded-card" />
              <Skeleton className="h-28 rounded-card" />
            </View>
          )}
        </StackScreen>
      )}
      {isConfirming && (
        <StartOverSheet onConfirm={reset.mutateAsync} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
