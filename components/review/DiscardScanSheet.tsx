import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useDeleteScanDraft } from "@/hooks/scan/useScanDraft";
import { useGoBack } from "@/hooks/useGoBack";

export function DiscardScanSheet({ onClose }: { onClose: () => void }): ReactNode {
  const deleteDraft = useDeleteScanDraft();
  const goBack = useGoBack();
  return (
    <ConfirmSheet
      title="Discard this scan?"
      description="The scan and your corrections will be deleted."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      isDestructive
      describeError={() => "Couldn't discard the scan. Try again."}
      onConfirm={deleteDraft}
      onDone={goBack}
      onClose={onClose}
    />
  );
}
