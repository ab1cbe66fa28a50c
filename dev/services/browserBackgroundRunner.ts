import type { BackgroundRunner } from "@/lib/backgroundRunner";

/** A browser has no worklet runtime. Each task runs inline, after a frame has shown the progress. */
export const browserBackgroundRunner: BackgroundRunner = async (task, ...taskArguments) => {
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  return task(...taskArguments);
};
