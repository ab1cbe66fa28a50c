import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { MAX_PATTERN_SIDE } from "@/constants/limits";
import type { CropStep } from "@/hooks/scan/useCropStep";
import { useGoBack } from "@/hooks/useGoBack";
import { formatSize } from "@/lib/formatting";

const CORNER_HINTS = {
  searching: "Looking for the grid…",
  proposed: "We found the grid. Drag a corner if it is off.",
  whole_photo: "Drag the corners to the corners of the grid.",
  user: "Leave the row and column numbers outside.",
};

const ERROR_MESSAGES = {
  grid_not_found: "Couldn't find a grid — adjust corners or enter size",
  grid_too_large: `This chart is larger than ${MAX_PATTERN_SIDE} × ${MAX_PATTERN_SIDE}. Move the corners to scan one part at a time.`,
  failed: "Couldn't read the photo. Check that your phone has free storage, then try again.",
};

const SIDE_FIELD_PROPS = {
  className: "flex-1",
  keyboardType: "number-pad",
  placeholder: "Cells",
  // The number pad of iOS has no key that closes it, and this adds a Done bar.
  returnKeyType: "done",
  selectTextOnFocus: true,
} as const;

function getHint({ gridSize, canAccept, showsSizeFields, cornerOrigin }: CropStep): string {
  if (canAccept && gridSize) {
    return `Found ${formatSize(gridSize)} cells. Edit the size if it is off.`;
  }
  return showsSizeFields
    ? "The lines should follow the chart's cells."
    : CORNER_HINTS[cornerOrigin];
}

type CropControlsProps = { step: CropStep; onConvert: () => void };

/** The footer of the crop screen while no scan is running. */
export function CropControls({ step, onConvert }: CropControlsProps): ReactNode {
  const goBack = useGoBack();
  const { error } = step;

  return (
    <>
      {error ? (
        <Banner tone="danger" message={ERROR_MESSAGES[error]} />
      ) : (
        <View className="min-h-9 justify-center">
          <Text aria-live="polite" variant="caption" color="muted" className="text-center">
            {getHint(step)}
          </Text>
        </View>
      )}
      {step.showsSizeFields && (
        <View className="flex-row gap-2.5">
          <FormTextField
            control={step.sizeControl}
            name="width"
            label="Width"
            {...SIDE_FIELD_PROPS}
          />
          <FormTextField
            control={step.sizeControl}
            name="height"
            label="Height"
            {...SIDE_FIELD_PROPS}
          />
        </View>
      )}
      <View className="flex-row gap-2.5">
        <Button label="Retake" variant="secondary" onPress={goBack} />
        <Button
          label={step.canAccept ? "Check colors" : "Read pattern"}
          className="flex-1"
          isDisabled={step.cornerOrigin === "searching"}
          onPress={step.submit}
        />
      </View>
      {error === "grid_not_found" && (
        <Button
          label="Not a chart? Turn it into beads"
          variant="plain"
          size="small"
          className="-my-2"
          onPress={onConvert}
        />
      )}
    </>
  );
}
