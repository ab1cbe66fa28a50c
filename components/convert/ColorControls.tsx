import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Field } from "@/components/ui/Field";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { COLOR_COUNT_RANGE, type ConversionSettings } from "@/lib/conversion/settings";
import { KIT_SIZES } from "@/lib/stock/kits";

const SOURCE_OPTIONS = [
  { value: "standard", label: "Standard" },
  { value: "kit", label: "A kit" },
  { value: "owned", label: "My beads" },
] as const;

const SOURCE_HINTS = {
  standard: "Any of the standard MARD colors.",
  kit: "Only the colors in this retail kit.",
  owned: "Only beads in your stock, and no more than you have, so you can build it today.",
};

const COUNT_OPTIONS = [8, 16, 24, 48].map((count) => ({ value: count, label: String(count) }));

const DEFAULT_KIT_SIZE = 72;

type ColorControlsProps = {
  settings: ConversionSettings;
  onChange: (changes: Partial<ConversionSettings>) => void;
};

export function ColorControls({
  settings: { colorSource, maxColorCount },
  onChange,
}: ColorControlsProps): ReactNode {
  return (
    <Field title="Colors" hint={SOURCE_HINTS[colorSource.kind]}>
      <SegmentedControl
        label="Color limit"
        options={COUNT_OPTIONS}
        value={maxColorCount}
        onChange={(count) => onChange({ maxColorCount: count })}
      />
      <ListGroup>
        <ListRow
          title="At most"
          trailing={
            <Stepper
              label="color limit"
              value={maxColorCount}
              {...COLOR_COUNT_RANGE}
              onChange={(count) => onChange({ maxColorCount: count })}
            />
          }
        />
      </ListGroup>
      <SegmentedControl
        label="Colors to use"
        options={SOURCE_OPTIONS}
        value={colorSource.kind}
        onChange={(kind) =>
          onChange({ colorSource: kind === "kit" ? { kind, kitSize: DEFAULT_KIT_SIZE } : { kind } })
        }
      />
      {colorSource.kind === "kit" && (
        <View className="-mx-4">
          <ChipRow>
            {KIT_SIZES.map((kitSize) => (
              <Chip
                key={kitSize}
                label={`${kitSize} colors`}
                isSelected={kitSize === colorSource.kitSize}
                onPress={() => onChange({ colorSource: { kind: "kit", kitSize } })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Field>
  );
}
