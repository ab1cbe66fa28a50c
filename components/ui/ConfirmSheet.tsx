import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useReportAfterUnmount } from "@/hooks/useReportAfterUnmount";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetHandle } from "./Sheet";

type ConfirmSheetProps = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet stays open while this runs, and shows a message if it rejects. */
  onConfirm: () => unknown;
  /** Runs after a successful confirm, once the sheet is gone: the moment to navigate. */
  onDone?: () => void;
  describeError?: (error: Error) => string;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onDone,
  describeError = () => SAVE_FAILED_MESSAGE,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const reportAfterUnmount = useReportAfterUnmount();
  const confirmation = useMutation({
    async mutationFn() {
      await onConfirm();
      await sheetRef.current?.close();
      onDone?.();
    },
    onError: (error) => reportAfterUnmount(describeError(error)),
  });

  return (
    <Sheet ref={sheetRef} title={title} description={description} onClose={onClose}>
      {confirmation.error && <Banner tone="danger" message={describeError(confirmation.error)} />}
      <View className="gap-2.5">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isBusy={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={confirmation.isPending}
          onPress={() => sheetRef.current?.close()}
        />
      </View>
    </Sheet>
  );
}
