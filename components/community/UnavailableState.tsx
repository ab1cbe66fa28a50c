import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export function UnavailableState({ subject }: { subject: "post" | "artist" }): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      picture="magnifier"
      title={`This ${subject} isn't available`}
      message={
        subject === "post"
          ? "It was deleted, or you blocked its artist."
          : "The account was deleted, or you blocked it."
      }
    >
      <Button label="Go to Community" onPress={() => router.dismissTo("/community")} />
    </EmptyState>
  );
}
