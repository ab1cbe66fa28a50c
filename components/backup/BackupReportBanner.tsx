import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import type { BackupReport } from "@/lib/backup/createBackup";
import { formatCount } from "@/lib/formatting";

/** The share sheet does not say whether the file was saved, so neither does this. */
export function BackupReportBanner({ report }: { report: BackupReport }): ReactNode {
  const omissions = [
    report.omittedPatternCount > 0 && formatCount(report.omittedPatternCount, "pattern"),
    report.isStockOmitted && "your stock",
  ].filter(Boolean);
  const summary = `Made a backup with ${formatCount(report.patternCount, "pattern")}.`;

  return omissions.length > 0 ? (
    <Banner
      tone="danger"
      message={`${summary} It leaves out ${omissions.join(" and ")}, which couldn't be read.`}
    />
  ) : (
    <Banner icon="checkCircle" message={`${summary} Check that it arrived where you sent it.`} />
  );
}
