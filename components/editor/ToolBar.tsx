import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TOOLS, type Tool } from "@/lib/editor/tools";

import { TOOL_LABELS } from "./toolLabels";

type ToolBarProps = {
  tool: Tool;
  isSymmetric: boolean;
  onSelectTool: (tool: Tool) => void;
  onOpenSymmetry: () => void;
};

/** On a narrower screen the round backgrounds would touch each other. */
const MIN_RAISED_WIDTH = 360;

export function ToolBar({
  tool: selectedTool,
  isSymmetric,
  onSelectTool,
  onOpenSymmetry,
}: ToolBarProps): ReactNode {
  const idleVariant = useWindowDimensions().width < MIN_RAISED_WIDTH ? "plain" : "raised";
  return (
    <View role="toolbar" className="flex-row justify-evenly px-1.5 pb-2.5">
      {TOOLS.map((tool) => (
        <IconButton
          key={tool}
          icon={TOOL_LABELS[tool].icon}
          label={TOOL_LABELS[tool].name}
          variant={tool === selectedTool ? "primary" : idleVariant}
          aria-selected={tool === selectedTool}
          onPress={() => onSelectTool(tool)}
        />
      ))}
      <IconButton
        icon="symmetry"
        label={isSymmetric ? "Symmetry, on" : "Symmetry"}
        variant={isSymmetric ? "tinted" : idleVariant}
        onPress={onOpenSymmetry}
      />
    </View>
  );
}
