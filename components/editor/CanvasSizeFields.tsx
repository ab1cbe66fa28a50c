import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";

import { FormTextField } from "@/components/ui/FormTextField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { BOARD_SIDES, MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";
import type { patternSizeTextSchema } from "@/lib/pattern/pattern";

const BOARD_OPTIONS = BOARD_SIDES.map((side) => ({ value: String(side), label: String(side) }));

const SIDE_FIELD_PROPS = {
  className: "flex-1",
  hint: `${MIN_PATTERN_SIDE} to ${MAX_PATTERN_SIDE} beads`,
  keyboardType: "number-pad",
  selectTextOnFocus: true,
} as const;

/** The board presets, width and height of the surrounding form, which uses `patternSizeTextSchema`. */
export function CanvasSizeFields(): ReactNode {
  const { control, setValue } = useFormContext<z.input<typeof patternSizeTextSchema>>();
  const [width, height] = useWatch({ control, name: ["width", "height"] });

  function selectBoard(side: string): void {
    setValue("width", side, { shouldValidate: true, shouldDirty: true });
    setValue("height", side, { shouldValidate: true, shouldDirty: true });
  }

  return (
    <>
      <View className="gap-1.5">
        <Text variant="captionStrong" color="muted">
          Square pegboard
        </Text>
        <SegmentedControl
          label="Square pegboard"
          options={BOARD_OPTIONS}
          value={width === height ? width : ""}
          onChange={selectBoard}
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField control={control} name="width" label="Width" {...SIDE_FIELD_PROPS} />
        <FormTextField control={control} name="height" label="Height" {...SIDE_FIELD_PROPS} />
      </View>
    </>
  );
}
