import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = { title: string; message: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState picture="warning" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
