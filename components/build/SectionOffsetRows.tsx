import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { getMaxSectionOffset } from "@/lib/build/sections";

import type { BuildViewProps } from "./buildViewProps";

const AXES = [
  { axis: "column", side: "width", title: "From column" },
  { axis: "row", side: "height", title: "From row" },
] as const;

/** Moves the windows over the pattern, on each axis where it is larger than the board. */
export function SectionOffsetRows({
  state,
  dispatch,
}: Omit<BuildViewProps, "openSheet">): ReactNode {
  const { grid, session } = state;
  const boardSize = session.boardSize ?? grid;
  return (
    <ListGroup
      title="Window"
      footnote="Move the window to keep a seam away from a face, or to need fewer sections."
    >
      {AXES.map(({ axis, side, title }) => {
        const maxOffset = getMaxSectionOffset(grid[side], boardSize[side]);
        if (maxOffset === 0) return null;
        const value = session.sectionOffset[axis];
        const setValue = (newValue: number): void =>
          dispatch({
            type: "setSectionOffset",
            offset: { ...session.sectionOffset, [axis]: newValue },
          });
        return (
          <ListRow
            key={axis}
            title={title}
            trailing={
              <Stepper
                label={`first ${axis}`}
                value={value}
                min={0}
                max={maxOffset}
                formatValue={(offset) => String(offset + 1)}
                onChange={setValue}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
