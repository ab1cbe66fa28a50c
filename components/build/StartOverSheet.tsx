import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

type StartOverSheetProps = { onConfirm: () => unknown; onClose: () => void };

export function StartOverSheet(props: StartOverSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Start over?"
      description="Every bead goes back to not placed. The pattern and your stock stay as they are."
      confirmLabel="Clear progress"
      isDestructive
      {...props}
    />
  );
}
