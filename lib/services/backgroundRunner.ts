import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import type { BackgroundRunner } from "@/lib/backgroundRunner";
import { createLazyValue } from "@/lib/rendering/createLazyValue";

const getRuntime = createLazyValue(() => createWorkletRuntime({ name: "background" }));

/**
 * Runs tasks in call order on one thread. A typed array crosses as a copy of its whole buffer. The
 * library keeps that copy for as long as the array lives and sends it again on later calls, so an
 * argument must not be changed after its first call, and a large one should be dropped promptly.
 */
export const deviceBackgroundRunner: BackgroundRunner = (task, ...taskArguments) =>
  runOnRuntimeAsync(getRuntime(), task, ...taskArguments);
