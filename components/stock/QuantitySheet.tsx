import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useChangeStock } from "@/hooks/stock/useChangeStock";
import { formatNumber } from "@/lib/formatting";
import type { PaletteColor } from "@/lib/palette/palette";
import { createNumberTextSchema } from "@/lib/stock/parseWholeNumber";
import { getQuantity, quantitySchema, type Stock } from "@/lib/stock/stock";

const formSchema = z.object({ quantity: createNumberTextSchema(quantitySchema) });

type QuantitySheetProps = {
  initialColor: PaletteColor;
  /** "Next" steps through these, so a whole box is entered without closing the keyboard. */
  colors: readonly PaletteColor[];
  stock: Stock;
  onClose: () => void;
};

export function QuantitySheet({
  initialColor,
  colors,
  stock,
  onClose,
}: QuantitySheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const changeStock = useChangeStock();
  const [color, setColor] = useState(initialColor);
  // Saving can take a color off the filtered list, so the order is fixed when the sheet opens.
  const [sequence] = useState(colors);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { quantity: "" } });
  const { errors, isDirty } = form.formState;
  const nextColor = sequence.includes(color) ? sequence[sequence.indexOf(color) + 1] : undefined;

  /** An empty field keeps the quantity. */
  function saveQuantity(onSaved: () => unknown): void {
    if (form.getValues("quantity") === "") return void onSaved();
    void form.handleSubmit(async ({ quantity }) => {
      const beadCounts = [{ colorIndex: color.sortIndex, count: quantity }];
      await changeStock({ mode: "set", beadCounts }).then(onSaved, () =>
        form.setError("root", { message: SAVE_FAILED_MESSAGE }),
      );
    })();
  }

  function showColor(shownColor: PaletteColor): void {
    setColor(shownColor);
    form.reset();
  }

  const saveAndClose = (): void => saveQuantity(() => sheetRef.current?.close());
  return (
    <Sheet
      ref={sheetRef}
      title={`${color.code} · ${color.name}`}
      isDismissible={!isDirty}
      onClose={onClose}
    >
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <View className="flex-row gap-3">
        <View className="pt-6">
          <BeadSwatch hex={color.hex} size={48} />
        </View>
        <FormTextField
          control={form.control}
          name="quantity"
          label="Beads in stock"
          placeholder={formatNumber(getQuantity(stock, color.sortIndex))}
          autoFocus
          inputMode="numeric"
          onSubmitEditing={saveAndClose}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-2.5">
        {nextColor && (
          <Button
            label={`Next: ${nextColor.code}`}
            accessibilityLabel={`Save and go to ${nextColor.code}`}
            variant="secondary"
            className="flex-1"
            onPress={() => saveQuantity(() => showColor(nextColor))}
          />
        )}
        <Button label="Save" className="flex-1" onPress={saveAndClose} />
      </View>
    </Sheet>
  );
}
