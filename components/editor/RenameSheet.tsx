import type { ReactNode } from "react";

import { NameSheet } from "@/components/pattern/NameSheet";
import { useUpdatePattern } from "@/hooks/patterns/usePatternMutations";
import type { Pattern } from "@/lib/pattern/pattern";

type RenameSheetProps = { pattern: Pick<Pattern, "id" | "name">; onClose: () => void };

export function RenameSheet({ pattern, onClose }: RenameSheetProps): ReactNode {
  const update = useUpdatePattern(pattern.id);
  return (
    <NameSheet
      name={pattern.name}
      onSubmit={(name) => update.mutateAsync({ name })}
      onClose={onClose}
    />
  );
}
