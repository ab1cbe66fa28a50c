import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackScreen } from "@/components/ui/StackScreen";
import type { CheckedBackup } from "@/hooks/backup/useCheckBackup";
import { useRestoreBackup } from "@/hooks/backup/useRestoreBackup";
import { describeBackupError } from "@/lib/backup/describeBackupError";
import { hasDifferences } from "@/lib/backup/planRestore";
import { DEFAULT_RESTORE_OPTIONS } from "@/lib/backup/restoreBackup";
import { formatDay } from "@/lib/formatting";

import { RestorePlanList } from "./RestorePlanList";
import { TaskProgressPanel } from "./TaskProgressPanel";

const RESTORE_FAILED_MESSAGE =
  "Couldn't finish. Your phone may be out of storage. Nothing is lost: free some space and restore again.";
const STOPPED_MESSAGE =
  "Stopped. What was restored so far stays, and you can restore again to finish.";

type RestoreViewProps = { backup: CheckedBackup; onClose: () => void };

export function RestoreView({
  backup: { document, archive, plan },
  onClose,
}: RestoreViewProps): ReactNode {
  const router = useRouter();
  const restore = useRestoreBackup(archive);
  const [options, setOptions] = useState(DEFAULT_RESTORE_OPTIONS);

  if (restore.result || !hasDifferences(plan)) {
    return (
      <StackScreen title="Restore" onBack={onClose}>
        <EmptyState
          picture="check"
          title={restore.result ? "Backup restored" : "Nothing to restore"}
          message={
            restore.result
              ? "Your patterns and stock are ready."
              : "Everything in this backup is already on this phone."
          }
        >
          <Button label="Go to Patterns" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </StackScreen>
    );
  }

  const footer = restore.progress ? (
    <TaskProgressPanel label="Restoring" progress={restore.progress} onStop={restore.stop} />
  ) : (
    <>
      {restore.error && (
        <Banner
          tone="danger"
          message={describeBackupError(restore.error, RESTORE_FAILED_MESSAGE)}
        />
      )}
      {restore.wasStopped && <Banner message={STOPPED_MESSAGE} />}
      <Button label="Restore" onPress={() => restore.start(options)} />
    </>
  );

  return (
    <StackScreen title="Restore" footer={footer} onBack={restore.progress ? undefined : onClose}>
      <ScrollBody>
        <ListGroup>
          <ListRow
            icon="archive"
            title={document.name}
            subtitle={`${formatDay(archive.manifest.createdAt)} · Checked and complete`}
          />
        </ListGroup>
        <RestorePlanList plan={plan} options={options} onChange={setOptions} />
      </ScrollBody>
      <LeaveGuard
        isActive={restore.progress !== null}
        title="Stop restoring?"
        description="What was restored so far stays. Restore the same file again to finish."
        confirmLabel="Stop and leave"
        cancelLabel="Keep restoring"
      />
    </StackScreen>
  );
}
