import type { IconName } from "@/components/ui/icons";
import type { Tool } from "@/lib/editor/tools";

type ToolLabel = { icon: IconName; name: string; getHint: (code: string) => string };

export const TOOL_LABELS: Record<Tool, ToolLabel> = {
  pan: { icon: "hand", name: "Move", getHint: () => "Pinch to zoom, tap a bead" },
  pencil: { icon: "pencil", name: "Pencil", getHint: (code) => `Tap or drag to place ${code}` },
  fill: { icon: "fill", name: "Fill", getHint: (code) => `Tap to fill with ${code}` },
  eraser: { icon: "eraser", name: "Eraser", getHint: () => "Tap or drag to erase" },
  eyedropper: {
    icon: "eyedropper",
    name: "Eyedropper",
    getHint: () => "Tap to pick a color",
  },
  replace: {
    icon: "swap",
    name: "Replace color",
    getHint: (code) => `Tap a color to make it ${code}`,
  },
};
