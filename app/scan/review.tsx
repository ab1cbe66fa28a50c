import { useState, type ReactNode } from "react";

import { ReviewFallback } from "@/components/review/ReviewFallback";
import { ReviewScreen } from "@/components/review/ReviewScreen";
import { useScanDraft } from "@/hooks/scan/useScanDraft";

/** A draft whose photo does not decode, or whose edits do not fit its grid, fails while rendering. */
export function ErrorBoundary(): ReactNode {
  return <ReviewFallback status="error" />;
}

export default function ReviewRoute(): ReactNode {
  const { data, status } = useScanDraft();
  // Saving or discarding deletes the draft, which stays on screen until the screen has slid away.
  const [draft, setDraft] = useState(data);
  if (data && data !== draft) setDraft(data);

  return draft ? (
    <ReviewScreen key={draft.scan.id} draft={draft} />
  ) : (
    <ReviewFallback status={status} />
  );
}
