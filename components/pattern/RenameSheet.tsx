import type { ReactNode } from "react";

import { useWritePattern } from "@/hooks/patterns/usePatternMutations";
import type { Pattern } from "@/lib/pattern/pattern";

import { NameSheet } from "./NameSheet";

type RenameSheetProps = { pattern: Pick<Pattern, "id" | "name">; onClose: () => void };

export function RenameSheet({ pattern, onClose }: RenameSheetProps): ReactNode {
  const writePattern = useWritePattern(pattern.id);
  return (
    <NameSheet name={pattern.name} onSubmit={(name) => writePattern({ name })} onClose={onClose} />
  );
}
