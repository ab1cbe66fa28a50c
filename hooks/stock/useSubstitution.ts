import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useUpdatePattern } from "@/hooks/patterns/usePatternMutations";
import type { Pattern } from "@/lib/pattern/pattern";

type UndoStep = { description: string; previousCells: Uint16Array };

/** `patternUpdatedAt` is the revision that the steps can be undone from. */
type History = { steps: UndoStep[]; patternUpdatedAt: string };

export type Substitution = {
  /** Of the latest substitution that can be undone. */
  description: string | undefined;
  apply(cells: Uint16Array, description: string): Promise<void>;
  undo: UseMutationResult<void, Error, void>;
};

/** Substitutions can be undone in turn, until the pattern is edited anywhere else. */
export function useSubstitution(pattern: Pattern): Substitution {
  const update = useUpdatePattern(pattern.id);
  const showToast = useShowToast();
  const [history, setHistory] = useState<History>();
  const steps = history?.patternUpdatedAt === pattern.updatedAt ? history.steps : [];

  async function saveCells(cells: Uint16Array, newSteps: UndoStep[]): Promise<void> {
    const { updatedAt } = await update.mutateAsync({ cells });
    setHistory({ steps: newSteps, patternUpdatedAt: updatedAt });
  }

  const undo = useMutation({
    async mutationFn() {
      const lastStep = steps.at(-1);
      if (lastStep) await saveCells(lastStep.previousCells, steps.slice(0, -1));
    },
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" }),
  });

  return {
    description: steps.at(-1)?.description,
    apply: (cells, description) =>
      saveCells(cells, [...steps, { description, previousCells: pattern.cells }]),
    undo,
  };
}
