import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useDeletePattern } from "@/hooks/patterns/usePatternMutations";
import type { Pattern } from "@/lib/pattern/pattern";

type DeletePatternSheetProps = {
  pattern: Pick<Pattern, "id" | "name">;
  onDeleted?: () => void;
  onClose: () => void;
};

export function DeletePatternSheet({
  pattern,
  onDeleted,
  onClose,
}: DeletePatternSheetProps): ReactNode {
  const deletion = useDeletePattern();
  return (
    <ConfirmSheet
      title="Delete this pattern?"
      description={`“${pattern.name}” and its build progress will be removed from this phone. This can't be undone.`}
      confirmLabel="Delete pattern"
      isDestructive
      describeError={() => "Couldn't delete this pattern. Try again."}
      onConfirm={() => deletion.mutateAsync(pattern.id)}
      onDone={onDeleted}
      onClose={onClose}
    />
  );
}
