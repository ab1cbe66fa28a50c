import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useRef, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import type { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { BOARD_SIDES } from "@/constants/limits";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useCreatePattern } from "@/hooks/patterns/usePatternMutations";
import { createEmptyGrid } from "@/lib/pattern/grid";
import { patternNameSchema, patternSizeTextSchema } from "@/lib/pattern/pattern";

import { CanvasSizeFields } from "./CanvasSizeFields";

const newCanvasSchema = patternSizeTextSchema.extend({ name: patternNameSchema });

const DEFAULT_SIDE = String(BOARD_SIDES[0]);

/** Creates an empty pattern and opens it in the editor. */
export function NewCanvasSheet({ onClose }: { onClose: () => void }): ReactNode {
  const router = useRouter();
  const sheetRef = useRef<SheetHandle>(null);
  const creation = useCreatePattern();
  const form = useForm({
    resolver: zodResolver(newCanvasSchema),
    defaultValues: { name: "My pattern", width: DEFAULT_SIDE, height: DEFAULT_SIDE },
    mode: "onTouched",
  });

  function createCanvas({ name, ...size }: z.output<typeof newCanvasSchema>): void {
    creation.mutate(
      { name, source: "canvas", ...createEmptyGrid(size) },
      {
        async onSuccess({ id }) {
          await sheetRef.current?.close();
          router.navigate(`/pattern/${id}`);
        },
      },
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title="New canvas"
      isDismissible={!form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Name" selectTextOnFocus />
      <FormProvider {...form}>
        <CanvasSizeFields />
      </FormProvider>
      {creation.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <Button
        label="Create canvas"
        isBusy={creation.isPending || creation.isSuccess}
        onPress={() => void form.handleSubmit(createCanvas)()}
      />
    </Sheet>
  );
}
