import { useRef, type ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { BOARD_SIDES } from "@/constants/limits";
import { splitIntoSections } from "@/lib/build/sections";
import { formatCount } from "@/lib/formatting";

import type { BuildViewProps } from "./buildViewProps";
import { describePegboard } from "./describeBuild";

const PEGBOARD_SIZES = [null, ...BOARD_SIDES.map((side) => ({ width: side, height: side }))];

export function PegboardSheet({
  state,
  dispatch,
  onClose,
}: BuildViewProps & { onClose: () => void }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const currentTitle = describePegboard(state.session.boardSize);
  return (
    <Sheet
      ref={sheetRef}
      title="Pegboard"
      description="A pattern larger than your pegboard is built one section at a time."
      onClose={onClose}
    >
      <ListGroup>
        {PEGBOARD_SIZES.map((size) => {
          const title = describePegboard(size);
          const isSelected = title === currentTitle;
          const sections = isSelected
            ? state.sections
            : splitIntoSections(state.grid, size, { column: 0, row: 0 });
          return (
            <ListRow
              key={title}
              title={title}
              value={formatCount(sections.length, "section")}
              isSelected={isSelected}
              onPress={() => {
                dispatch({ type: "setPegboardSize", size });
                void sheetRef.current?.close();
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
