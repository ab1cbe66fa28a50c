import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { Sheet } from "@/components/ui/Sheet";
import { ToggleRow } from "@/components/ui/ToggleRow";
import type { Symmetry } from "@/lib/editor/symmetry";

type SymmetrySheetProps = {
  symmetry: Symmetry;
  onChange: (symmetry: Symmetry) => void;
  onClose: () => void;
};

export function SymmetrySheet({ symmetry, onChange, onClose }: SymmetrySheetProps): ReactNode {
  return (
    <Sheet
      title="Symmetry"
      description="What you draw, fill or erase on one side is repeated on the other."
      onClose={onClose}
    >
      <ListGroup>
        <ToggleRow
          icon="swap"
          title="Left and right"
          isOn={symmetry.vertical}
          onChange={(vertical) => onChange({ ...symmetry, vertical })}
        />
        <ToggleRow
          icon="swapVertical"
          title="Top and bottom"
          isOn={symmetry.horizontal}
          onChange={(horizontal) => onChange({ ...symmetry, horizontal })}
        />
      </ListGroup>
    </Sheet>
  );
}
