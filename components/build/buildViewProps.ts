import type { BuildController } from "@/lib/build/buildController";
import type { BuildState } from "@/lib/build/buildState";

export type BuildSheetName = "boards" | "colors" | "options" | "pegboard" | "startOver";

/** What every part of the Build screen works with. */
export type BuildViewProps = {
  state: BuildState;
  dispatch: BuildController["dispatch"];
  openSheet: (name: BuildSheetName) => void;
};
