import { usePreventRemove } from "expo-router";
import { useState, type ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

/** Asks before any navigation closes the editor while its last save has failed. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactNode {
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void }>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(isActive && !isConfirmed, setBlockedExit);

  if (!blockedExit) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      description="Your latest changes couldn't be saved. To keep them, free some space on your phone and tap Retry."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onDone={blockedExit.repeat}
      onClose={() => setBlockedExit(undefined)}
    />
  );
}
