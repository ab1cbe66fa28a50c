import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useStockSettings, useUpdateStockSettings } from "@/hooks/stock/useStockSettings";
import { createNumberTextSchema } from "@/lib/stock/parseWholeNumber";
import { bagSizeSchema } from "@/lib/stock/stockSettings";

const formSchema = z.object({ bagSize: createNumberTextSchema(bagSizeSchema) });

export function BagSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { bagSize } = useStockSettings();
  const update = useUpdateStockSettings();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { bagSize: String(bagSize) },
  });

  function saveBagSize(): void {
    void form.handleSubmit((changes) =>
      update.mutate(changes, { onSuccess: () => sheetRef.current?.close() }),
    )();
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Bag size"
      isDismissible={!form.formState.isDirty}
      onClose={onClose}
    >
      {update.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <FormTextField
        control={form.control}
        name="bagSize"
        label="Beads in one bag"
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        onSubmitEditing={saveBagSize}
      />
      <Button label="Save" isBusy={update.isPending} onPress={saveBagSize} />
    </Sheet>
  );
}
