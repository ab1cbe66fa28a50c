import type { ReactNode } from "react";

import { createBoardSimulator } from "./boardSimulator";
import { SimulatorPanel } from "./SimulatorPanel";

/** The simulated board of both development entries. */
export const developmentBoard = createBoardSimulator();

export function DevelopmentBoardPanel(): ReactNode {
  return <SimulatorPanel simulator={developmentBoard} />;
}
