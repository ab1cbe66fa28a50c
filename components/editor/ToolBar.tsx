import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TOOLS, type Tool } from "@/lib/editor/tools";

import { TOOL_LABELS } from "./toolLabels";

type ToolBarProps = {
  tool: Tool;
  isSymmetric: boolean;
  onSelectTool: (tool: Tool) => void;
  onOpenSymmetry: () => void;
};

export function ToolBar({
  tool: selectedTool,
  isSymmetric,
  onSelectTool,
  onOpenSymmetry,
}: ToolBarProps): ReactNode {
  return (
    <View role="toolbar" className="flex-row justify-evenly pb-2.5">
      {TOOLS.map((tool) => (
        <IconButton
          key={tool}
          icon={TOOL_LABELS[tool].icon}
          label={TOOL_LABELS[tool].name}
          variant={tool === selectedTool ? "primary" : "raised"}
          aria-selected={tool === selectedTool}
          onPress={() => onSelectTool(tool)}
        />
      ))}
      <IconButton
        icon="symmetry"
        label={isSymmetric ? "Symmetry, on" : "Symmetry"}
        variant={isSymmetric ? "tinted" : "raised"}
        onPress={onOpenSymmetry}
      />
    </View>
  );
}
