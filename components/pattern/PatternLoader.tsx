import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePattern } from "@/hooks/patterns/usePattern";
import type { Pattern } from "@/lib/pattern/pattern";
import { StoredDataError } from "@/lib/storage/versionedJson";

type PatternLoaderProps = {
  id: string;
  /** The header's title until the pattern is there. */
  title?: string;
  children: (pattern: Pattern) => ReactNode;
};

function describeReadError(error: Error): string {
  return error instanceof StoredDataError && error.reason === "newer_version"
    ? "It was saved by a newer version of Peglight. Update the app to open it."
    : "Its file couldn't be read. We've kept it, and your other patterns are fine.";
}

/** Gives a pattern's screens their loading, unreadable and missing states. */
export function PatternLoader({ id, title = "", children }: PatternLoaderProps): ReactNode {
  const router = useRouter();
  const { data: pattern, error, refetch } = usePattern(id);
  if (pattern) return children(pattern);

  return (
    <StackScreen title={title}>
      {error ? (
        <ErrorState
          title="Couldn't open this pattern"
          message={describeReadError(error)}
          onRetry={refetch}
        />
      ) : pattern === null ? (
        <EmptyState
          picture="magnifier"
          title="Pattern not found"
          message="It's no longer on this phone."
        >
          <Button label="Go to Patterns" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      ) : (
        <View accessible aria-label="Loading" className="gap-4 p-4">
          <Skeleton className="aspect-square rounded-card" />
          <Skeleton className="h-14 rounded-card" />
        </View>
      )}
    </StackScreen>
  );
}
