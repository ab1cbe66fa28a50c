import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { PatternEditor } from "@/components/editor/PatternEditor";
import { PatternLoader } from "@/components/pattern/PatternLoader";
import { usePattern } from "@/hooks/patterns/usePattern";

export default function PatternEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: storedPattern } = usePattern(id);

  // The editor outlives a deleted pattern, so that its Delete sheet can close and go back.
  const [lastPattern, setLastPattern] = useState(storedPattern);
  if (storedPattern && storedPattern !== lastPattern) setLastPattern(storedPattern);
  if (lastPattern?.id !== id) return <PatternLoader id={id}>{() => null}</PatternLoader>;

  return <PatternEditor key={id} pattern={lastPattern} isDeleted={storedPattern === null} />;
}
