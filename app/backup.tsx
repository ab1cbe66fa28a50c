import type { ReactNode } from "react";

import { BackupIntro } from "@/components/backup/BackupIntro";
import { BackupReportBanner } from "@/components/backup/BackupReportBanner";
import { RestoreView } from "@/components/backup/RestoreView";
import { TaskProgressPanel } from "@/components/backup/TaskProgressPanel";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackScreen } from "@/components/ui/StackScreen";
import { SHARE_FAILED_MESSAGE } from "@/constants/messages";
import { useCheckBackup } from "@/hooks/backup/useCheckBackup";
import { useCreateBackup } from "@/hooks/backup/useCreateBackup";
import { describeBackupError } from "@/lib/backup/describeBackupError";

const OPEN_FAILED_MESSAGE = "Couldn't open that file. Download it to this phone and try again.";

export default function BackupScreen(): ReactNode {
  const creation = useCreateBackup();
  const check = useCheckBackup();

  if (check.result) return <RestoreView backup={check.result} onClose={check.reset} />;

  const footer = creation.progress ? (
    <TaskProgressPanel label="Backing up" progress={creation.progress} onStop={creation.stop} />
  ) : check.progress ? (
    <TaskProgressPanel label="Checking the file" progress={check.progress} onStop={check.stop} />
  ) : (
    <>
      {creation.result && <BackupReportBanner report={creation.result} />}
      {creation.error && (
        <Banner tone="danger" message={describeBackupError(creation.error, SHARE_FAILED_MESSAGE)} />
      )}
      {check.error && (
        <Banner
          tone="danger"
          message={`${describeBackupError(check.error, OPEN_FAILED_MESSAGE)} Nothing was changed.`}
        />
      )}
      <Button
        label="Restore from a backup"
        variant="secondary"
        onPress={() => {
          creation.reset();
          check.start();
        }}
      />
      <Button
        label="Save a backup"
        icon="share"
        onPress={() => {
          check.reset();
          creation.start();
        }}
      />
    </>
  );

  return (
    <StackScreen title="Backup" footer={footer}>
      <ScrollBody>
        <BackupIntro />
      </ScrollBody>
    </StackScreen>
  );
}
