import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { SAVE_FAILED_MESSAGE, SHARE_FAILED_MESSAGE } from "@/constants/messages";
import { useServices } from "@/context/ServicesProvider";
import type { ExportAction, FileExporter } from "@/hooks/export/useExportFile";
import { useIsLargeText } from "@/hooks/useTextWidth";

type ExportActionsProps = { format: "image" | "pdf"; exporter: FileExporter };

export function ExportActions({ format, exporter }: ExportActionsProps): ReactNode {
  const { openSettings } = useServices();
  const isLargeText = useIsLargeText();
  const { exportFile, pendingAction } = exporter;
  const problemFormat = exporter.problem?.action === "sharePdf" ? "pdf" : "image";
  const problem = problemFormat === format ? exporter.problem : undefined;

  function getButtonProps(action: ExportAction): Omit<ButtonProps, "label"> {
    const isBusy = pendingAction === action;
    return {
      isBusy,
      isDisabled: pendingAction !== undefined && !isBusy,
      onPress: () => exportFile(action),
    };
  }

  return (
    <>
      {problem?.reason === "failed" && (
        <Banner
          tone="danger"
          message={problem.action === "saveImage" ? SAVE_FAILED_MESSAGE : SHARE_FAILED_MESSAGE}
        />
      )}
      {problem?.reason === "denied" && (
        <Banner
          icon="images"
          message="Allow Peglight to add to Photos in Settings, or use Share."
          action={{ label: "Settings", onPress: openSettings }}
        />
      )}
      {format === "pdf" ? (
        <Button label="Print or share PDF" icon="print" {...getButtonProps("sharePdf")} />
      ) : (
        <View className={`gap-2.5 ${isLargeText ? "" : "flex-row"}`}>
          <Button label="Save to Photos" variant="secondary" {...getButtonProps("saveImage")} />
          <Button label="Share" icon="share" className="grow" {...getButtonProps("shareImage")} />
        </View>
      )}
    </>
  );
}
