import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExportScreen } from "@/components/export/ExportScreen";
import { PatternLoader } from "@/components/pattern/PatternLoader";

export default function ExportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PatternLoader id={id} title="Export">
      {(pattern) => <ExportScreen pattern={pattern} />}
    </PatternLoader>
  );
}
