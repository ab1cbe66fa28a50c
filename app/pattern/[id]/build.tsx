import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BuildSessionLoader } from "@/components/build/BuildSessionLoader";
import { PatternLoader } from "@/components/pattern/PatternLoader";

export default function BuildRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PatternLoader id={id} title="Build">
      {/* An edit opens the session again, so that it drops the cells that changed. */}
      {(pattern) => <BuildSessionLoader key={pattern.updatedAt} pattern={pattern} />}
    </PatternLoader>
  );
}
