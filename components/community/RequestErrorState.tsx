import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { OFFLINE_MESSAGE } from "@/constants/messages";
import { hasErrorCode } from "@/lib/api/apiError";
import { describeApiError } from "@/lib/api/describeApiError";

type RequestErrorStateProps = { title: string; error: Error; onRetry: () => void };

/** For a screen whose request failed and that has nothing cached. */
export function RequestErrorState({ title, error, onRetry }: RequestErrorStateProps): ReactNode {
  if (hasErrorCode(error, "not_configured")) {
    return <EmptyState picture="cloud" title="No community" message={describeApiError(error)} />;
  }
  if (hasErrorCode(error, "unreachable", "timeout")) {
    return (
      <EmptyState
        picture="cloud"
        title={OFFLINE_MESSAGE}
        message="The community can't be reached. Your patterns and stock still work."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return <ErrorState title={title} message={describeApiError(error)} onRetry={onRetry} />;
}
