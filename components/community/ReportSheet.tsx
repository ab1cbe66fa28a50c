import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ChipField } from "@/components/ui/ChipField";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { useFileReport } from "@/hooks/community/useCommunityMutations";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { hasErrorCode } from "@/lib/api/apiError";
import { describeApiError } from "@/lib/api/describeApiError";
import { newReportNoteMax } from "@/lib/api/generated/schemas";
import { reportFormSchema, type ReportFormValues } from "@/lib/community/forms";

import { ConnectionBanner } from "./ConnectionBanner";

const REASON_OPTIONS = [
  { value: "spam", label: "Spam" },
  { value: "offensive", label: "Offensive" },
  { value: "copyright", label: "Copyright" },
  { value: "other", label: "Other" },
] as const;

type ReportSheetProps = {
  target: { postId: string } | { reportedUserId: string };
  onClose: () => void;
};

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const isOnline = useIsOnline();
  const report = useFileReport();
  const { control, handleSubmit } = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: "" },
  });
  const note = useWatch({ control, name: "note" });
  const isAlreadyFiled = hasErrorCode(report.error, "report_already_open");
  const closeSheet = (): void => void sheetRef.current?.close();

  function sendReport(values: ReportFormValues): void {
    report.mutate({ ...target, ...values }, { onSuccess: closeSheet });
  }

  return (
    <Sheet
      ref={sheetRef}
      title={"postId" in target ? "Report this post" : "Report this artist"}
      description="A moderator looks at every report within 24 hours. The artist isn't told who sent it."
      isDismissible={note === ""}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipField
            label="Reason"
            options={REASON_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        hint={`${[...note].length} of ${newReportNoteMax}`}
      />
      <ConnectionBanner />
      {isOnline && report.error && (
        <Banner
          tone={isAlreadyFiled ? "info" : "danger"}
          message={describeApiError(report.error)}
        />
      )}
      {isAlreadyFiled ? (
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      ) : (
        <Button
          label="Send report"
          isDisabled={!isOnline}
          isBusy={report.isPending}
          onPress={() => handleSubmit(sendReport)()}
        />
      )}
    </Sheet>
  );
}
