import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PatternLoader } from "@/components/pattern/PatternLoader";
import { PublishForm } from "@/components/publish/PublishForm";
import { useSignInOnEntry } from "@/hooks/account/useSignInOnEntry";

export default function PublishScreen(): ReactNode {
  const { patternId, kind } = useLocalSearchParams<{ patternId?: string; kind?: string }>();
  const initialKind = kind === "finished" ? "finished" : "pattern";
  useSignInOnEntry("publish");

  if (patternId === undefined) return <PublishForm initialKind={initialKind} />;
  return (
    <PatternLoader id={patternId} title="Publish">
      {(pattern) => <PublishForm initialKind={initialKind} initialPattern={pattern} />}
    </PatternLoader>
  );
}
