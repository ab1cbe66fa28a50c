import type { ReactNode } from "react";
import { View } from "react-native";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import type { MatchMethod } from "@/lib/recognition/types";
import type { Scan } from "@/lib/review/scanDraft";

type MethodSwitchProps = {
  scan: Scan;
  method: MatchMethod;
  onChange: (method: MatchMethod) => void;
};

const OPTIONS = [
  { value: "label", label: "Printed codes" },
  { value: "color", label: "Color" },
] as const;

function describeMethod(scan: Scan, method: MatchMethod): string {
  if (method === "label") return "Read from the codes printed on the chart.";
  if (!scan.matches.label) return "Matched by color: no codes were found.";
  return scan.method === "color"
    ? "Matched by color: the printed codes look like another brand's."
    : "Matched by color, ignoring the printed codes.";
}

/** Says what decided the codes, and offers the other method when the chart has labels. */
export function MethodSwitch({ scan, method, onChange }: MethodSwitchProps): ReactNode {
  return (
    <View className="gap-1.5">
      {scan.matches.label && (
        <SegmentedControl
          label="Match beads by"
          options={OPTIONS}
          value={method}
          onChange={(value) => value !== method && onChange(value)}
        />
      )}
      <Text variant="caption" color="muted">
        {describeMethod(scan, method)}
      </Text>
    </View>
  );
}
