import type { ReactNode } from "react";

import { MenuSheet, type MenuItem } from "@/components/ui/MenuSheet";
import { findTrimRect } from "@/lib/editor/cropRects";
import type { LayoutChange } from "@/lib/editor/layoutChange";
import { formatSize } from "@/lib/formatting";
import type { Grid } from "@/lib/pattern/grid";

type LayoutMenuSheetProps = {
  grid: Grid;
  onChange: (change: LayoutChange) => void;
  onOpenResize: () => void;
  onClose: () => void;
};

export function LayoutMenuSheet({
  grid,
  onChange,
  onOpenResize,
  onClose,
}: LayoutMenuSheetProps): ReactNode {
  const items: MenuItem[] = [
    {
      icon: "swap",
      title: "Mirror left to right",
      onPress: () => onChange({ type: "mirrorLeftRight" }),
    },
    {
      icon: "swapVertical",
      title: "Mirror top to bottom",
      onPress: () => onChange({ type: "mirrorTopBottom" }),
    },
    {
      icon: "rotate",
      title: "Rotate clockwise",
      onPress: () => onChange({ type: "rotateClockwise" }),
    },
    { icon: "resize", title: "Resize canvas", value: formatSize(grid), onPress: onOpenResize },
  ];
  const trimRect = findTrimRect(grid);
  if (trimRect) {
    items.push({
      icon: "crop",
      title: "Trim empty edges",
      value: `To ${formatSize(trimRect)}`,
      onPress: () => onChange({ type: "crop", rect: trimRect }),
    });
  }
  return <MenuSheet title="Mirror, rotate or resize" items={items} onClose={onClose} />;
}
