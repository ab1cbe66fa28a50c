import { usePreventRemove } from "expo-router";
import { useState, type ReactNode } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

type LeaveGuardProps = {
  isActive: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** While active, asks before any navigation closes the screen. */
export function LeaveGuard({
  isActive,
  cancelLabel = "Keep editing",
  ...sheetProps
}: LeaveGuardProps): ReactNode {
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void }>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(isActive && !isConfirmed, setBlockedExit);

  if (!blockedExit) return null;
  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel={cancelLabel}
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onDone={blockedExit.repeat}
      onClose={() => setBlockedExit(undefined)}
    />
  );
}
