import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";

import { useRepositories, useServices } from "@/context/ServicesProvider";
import {
  createBuildController,
  type BuildController,
  type BuildSnapshot,
} from "@/lib/build/buildController";
import type { BuildSession } from "@/lib/build/buildSession";
import { createBuildSession, restoreBuildState } from "@/lib/build/buildState";
import type { Pattern } from "@/lib/pattern/pattern";

import { buildQueryKeys } from "./buildQueryKeys";
import { useBoardBrightness } from "./useBuildSettings";

/** Runs one session until the component unmounts. Both arguments are read once. */
export function useBuildController(
  pattern: Pattern,
  storedSession: BuildSession | null,
): [BuildSnapshot, BuildController] {
  const { boardTransport, createId } = useServices();
  const { buildSessions } = useRepositories();
  const queryClient = useQueryClient();
  const [controller] = useState(() => {
    const session = storedSession ?? createBuildSession(pattern, createId());
    return createBuildController({
      initialState: restoreBuildState(pattern, session),
      transport: boardTransport,
      saveSession: buildSessions.createStepWriter(),
    });
  });

  const brightness = useBoardBrightness();
  useEffect(() => controller.setBrightness(brightness), [brightness, controller]);

  useEffect(
    () => () => {
      controller.close();
      // The screens under this one read the progress once here, not at every step.
      void queryClient.invalidateQueries({ queryKey: buildQueryKeys.pattern(pattern.id) });
    },
    [controller, pattern.id, queryClient],
  );

  return [useSyncExternalStore(controller.subscribe, controller.getSnapshot), controller];
}
