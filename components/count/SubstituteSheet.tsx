import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useDuplicatePattern } from "@/hooks/patterns/useDuplicatePattern";
import type { Substitution } from "@/hooks/stock/useSubstitution";
import { useRunOnce } from "@/hooks/useRunOnce";
import { formatCount } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import type { Pattern } from "@/lib/pattern/pattern";
import { replaceColor } from "@/lib/pattern/transformGrid";
import type { ColorRequirement } from "@/lib/stock/shortage";
import type { Stock } from "@/lib/stock/stock";
import { findSubstitutes } from "@/lib/stock/substitutes";

import { SubstituteOption } from "./SubstituteOption";
import { SubstitutePreview } from "./SubstitutePreview";

type SubstituteSheetProps = {
  /** As it was when the sheet opened. */
  pattern: Pattern;
  requirement: ColorRequirement;
  stock: Stock;
  onApply: Substitution["apply"];
  /** Runs after the sheet has closed. */
  onEditStock: () => void;
  onClose: () => void;
};

export function SubstituteSheet({
  pattern,
  requirement: { colorIndex, neededCount, shortCount },
  stock,
  onApply,
  onEditStock,
  onClose,
}: SubstituteSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const router = useRouter();
  const showToast = useShowToast();
  const duplication = useDuplicatePattern();
  const { code } = PALETTE[colorIndex];
  const [substitutes] = useState(() =>
    findSubstitutes(colorIndex, countBeads(pattern.cells), stock),
  );
  const [newColor, setNewColor] = useState(substitutes.at(0)?.color);
  const newPattern = useMemo(
    () =>
      newColor
        ? { ...pattern, cells: replaceColor(pattern.cells, colorIndex, newColor.sortIndex) }
        : pattern,
    [pattern, colorIndex, newColor],
  );

  const saveSubstitution = useRunOnce(async (target: "original" | "copy") => {
    if (target === "original") {
      await onApply(newPattern.cells, `Replaced ${code} with ${newColor?.code}.`);
      return sheetRef.current?.close();
    }
    const copy = await duplication.mutateAsync(newPattern);
    await sheetRef.current?.close();
    router.replace(`/pattern/${copy.id}/count`);
    showToast({ message: `Saved as “${copy.name}”.` });
  });
  const save = useMutation({ mutationFn: saveSubstitution });

  return (
    <Sheet
      ref={sheetRef}
      title={`${code} is ${formatCount(shortCount, "bead")} short`}
      description={
        newColor
          ? undefined
          : `No other color has ${formatCount(neededCount, "bead")} to spare, so ${code} stays on your shopping list.`
      }
      onClose={onClose}
    >
      {newColor && (
        <>
          <View className="flex-row gap-2.5">
            <SubstitutePreview grid={pattern} label={`With ${code}`} />
            <SubstitutePreview grid={newPattern} label={`With ${newColor.code}`} />
          </View>
          <ListGroup title="Substitutes from your stock">
            {substitutes.map((substitute) => (
              <SubstituteOption
                key={substitute.color.code}
                substitute={substitute}
                isSelected={substitute.color === newColor}
                onPress={() => setNewColor(substitute.color)}
              />
            ))}
          </ListGroup>
          {save.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
          <View className="flex-row gap-2.5">
            <Button
              label="In a copy"
              accessibilityLabel={`Use ${newColor.code} in a copy`}
              variant="secondary"
              className="flex-1"
              isBusy={save.isPending && save.variables === "copy"}
              onPress={() => save.mutate("copy")}
            />
            <Button
              label={`Use ${newColor.code}`}
              className="flex-1"
              isBusy={save.isPending && save.variables === "original"}
              onPress={() => save.mutate("original")}
            />
          </View>
        </>
      )}
      <Button
        label={`Edit my ${code} stock`}
        variant={newColor ? "plain" : "secondary"}
        size={newColor ? "small" : "regular"}
        onPress={() => sheetRef.current?.close().then(onEditStock)}
      />
    </Sheet>
  );
}
