import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BeadCountView } from "@/components/count/BeadCountView";
import { PatternLoader } from "@/components/pattern/PatternLoader";

export default function BeadCountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PatternLoader id={id} title="Bead count">
      {(pattern) => <BeadCountView key={pattern.id} pattern={pattern} />}
    </PatternLoader>
  );
}
