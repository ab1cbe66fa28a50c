import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useUpdatePattern } from "@/hooks/patterns/usePatternMutations";
import { patternNameSchema, type Pattern } from "@/lib/pattern/pattern";

type RenameSheetProps = { pattern: Pick<Pattern, "id" | "name">; onClose: () => void };

const renameSchema = z.object({ name: patternNameSchema });

export function RenameSheet({ pattern, onClose }: RenameSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const update = useUpdatePattern(pattern.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: pattern.name },
  });

  function submitName(): void {
    void handleSubmit((changes) =>
      update.mutate(changes, { onSuccess: () => sheetRef.current?.close() }),
    )();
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
      {update.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <Button label="Save name" isBusy={update.isPending} onPress={submitName} />
    </Sheet>
  );
}
