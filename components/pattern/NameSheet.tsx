import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { patternNameSchema } from "@/lib/pattern/pattern";

type NameSheetProps = {
  name: string;
  /** The sheet stays open while this runs, and shows a message if it rejects. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
};

const nameFormSchema = z.object({ name: patternNameSchema });

/** Edits the name of a pattern, saved or not. */
export function NameSheet({ name, onSubmit, onClose }: NameSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name },
  });
  const submission = useMutation({
    async mutationFn(newName: string) {
      await onSubmit(newName);
      await sheetRef.current?.close();
    },
  });

  function submitName(): void {
    void handleSubmit((values) => submission.mutate(values.name))();
  }

  return (
    <Sheet ref={sheetRef} title="Rename" isDismissible={!formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {submission.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <Button label="Save name" isBusy={submission.isPending} onPress={submitName} />
    </Sheet>
  );
}
