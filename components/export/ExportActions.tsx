import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { SAVE_FAILED_MESSAGE, SHARE_FAILED_MESSAGE } from "@/constants/messages";
import { useServices } from "@/context/ServicesProvider";
import { useShowToast } from "@/context/ToastProvider";
import type { ExportAction, useExportFile } from "@/hooks/export/useExportFile";

type ExportActionsProps = { format: "image" | "pdf"; exporting: ReturnType<typeof useExportFile> };

export function ExportActions({ format, exporting }: ExportActionsProps): ReactNode {
  const { openSettings } = useServices();
  const showToast = useShowToast();

  function getButtonProps(action: ExportAction): Omit<ButtonProps, "label"> {
    const isBusy = exporting.isPending && exporting.variables === action;
    return {
      isBusy,
      isDisabled: exporting.isPending && !isBusy,
      onPress: () =>
        exporting.mutate(action, {
          onSuccess: (outcome) => outcome === "saved" && showToast({ message: "Saved to Photos" }),
        }),
    };
  }

  return (
    <>
      {exporting.isError && (
        <Banner
          tone="danger"
          message={exporting.variables === "saveImage" ? SAVE_FAILED_MESSAGE : SHARE_FAILED_MESSAGE}
        />
      )}
      {exporting.data === "denied" && (
        <Banner
          icon="images"
          message="Peglight needs your permission to add to Photos. You can still share the image."
          action={{ label: "Settings", onPress: openSettings }}
        />
      )}
      {format === "pdf" ? (
        <Button label="Print or share PDF" icon="print" {...getButtonProps("sharePdf")} />
      ) : (
        <View className="flex-row gap-2.5">
          <Button label="Save to Photos" variant="secondary" {...getButtonProps("saveImage")} />
          <Button label="Share" icon="share" className="flex-1" {...getButtonProps("shareImage")} />
        </View>
      )}
    </>
  );
}
