import type { ReactNode } from "react";

import { LeaveGuard } from "@/components/ui/LeaveGuard";

/** Asks before any navigation closes a screen whose last autosave has failed. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactNode {
  return (
    <LeaveGuard
      isActive={isActive}
      title="Leave without saving?"
      description="Your latest changes couldn't be saved. To keep them, free some space on your phone and tap Retry."
      confirmLabel="Discard changes"
    />
  );
}
