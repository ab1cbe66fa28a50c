import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackScreen } from "@/components/ui/StackScreen";
import { useGoBack } from "@/hooks/useGoBack";

export function PublishedState({ title }: { title: string }): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <StackScreen title="Publish" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        picture="check"
        title="Pending review"
        message={`A person reviews every post. “${title}” appears in the community once it's approved.`}
      >
        <Button
          label="See my posts"
          variant="secondary"
          onPress={() => router.dismissTo("/account/posts")}
        />
      </EmptyState>
    </StackScreen>
  );
}
