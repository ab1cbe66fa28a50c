import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { ReportProgress } from "@/lib/backup/patternBundle";

const PROGRESS_INTERVAL_MS = 100;

export type TaskProgress = { doneCount: number; totalCount: number };

export type StoppableTask<Input, Result> = {
  /** Does nothing while the task is running. */
  start(input: Input): void;
  stop(): void;
  reset(): void;
  /** Null unless the task is running. */
  progress: TaskProgress | null;
  result: Result | undefined;
  /** A stop is not an error. */
  error: Error | null;
  wasStopped: boolean;
};

class TaskStoppedError extends Error {}

/** Runs work that reports progress. A stop, or unmounting, ends it at its next report. */
export function useStoppableTask<Input, Result>(
  task: (input: Input, reportProgress: ReportProgress) => Promise<Result>,
): StoppableTask<Input, Result> {
  const stateRef = useRef<"idle" | "running" | "stopping">("idle");
  const [progress, setProgress] = useState<TaskProgress>({ doneCount: 0, totalCount: 0 });

  const mutation = useMutation({
    mutationFn(input: Input) {
      let lastReportTime = 0;
      return task(input, (doneCount, totalCount) => {
        if (stateRef.current === "stopping") throw new TaskStoppedError();
        if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
        lastReportTime = Date.now();
        setProgress({ doneCount, totalCount });
      });
    },
    onSettled() {
      stateRef.current = "idle";
    },
  });

  function stop(): void {
    if (stateRef.current === "running") stateRef.current = "stopping";
  }

  useEffect(() => stop, []);

  const wasStopped = mutation.error instanceof TaskStoppedError;
  return {
    start(input) {
      if (stateRef.current !== "idle") return;
      stateRef.current = "running";
      setProgress({ doneCount: 0, totalCount: 0 });
      mutation.mutate(input);
    },
    stop,
    reset: mutation.reset,
    progress: mutation.isPending ? progress : null,
    result: mutation.data,
    error: wasStopped ? null : mutation.error,
    wasStopped,
  };
}
