import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { canChangePegboardSize } from "@/lib/build/reduceBuild";

import type { BuildViewProps } from "./buildViewProps";
import { describePegboard } from "./describeBuild";

/** How the pattern lies on the pegs: the pegboard's size, and the mirror option. */
export function LayoutRows({ state, dispatch, openSheet }: BuildViewProps): ReactNode {
  const { boardSize, isMirrored, placements } = state.session;
  return (
    <ListGroup
      footnote={
        placements.length > 0
          ? "Changing these keeps your progress, but moves where the placed beads belong."
          : undefined
      }
    >
      <ListRow
        icon="patterns"
        title="Pegboard"
        value={describePegboard(boardSize)}
        onPress={canChangePegboardSize(state) ? () => openSheet("pegboard") : undefined}
      />
      <ToggleRow
        icon="swap"
        title="Mirror"
        subtitle="For ironing from the back"
        isOn={isMirrored}
        onChange={(isOn) => dispatch({ type: "setMirrored", isMirrored: isOn })}
      />
    </ListGroup>
  );
}
