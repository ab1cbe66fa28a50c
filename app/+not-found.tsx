import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackScreen } from "@/components/ui/StackScreen";

export default function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <StackScreen title="">
      <EmptyState
        picture="magnifier"
        title="Nothing here"
        message="This link doesn't lead anywhere in Peglight."
      >
        <Button label="Go to Patterns" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </StackScreen>
  );
}
