import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { useScanDraft } from "@/hooks/scan/useScanDraft";
import { formatSize } from "@/lib/formatting";

/** Offers the unsaved review, if there is one. It has its own side margins. */
export function ResumeScanCard(): ReactNode {
  const router = useRouter();
  const { data: draft, isError } = useScanDraft();
  if (!draft && !isError) return null;

  return (
    <View className="mx-4 mb-2 overflow-hidden rounded-card border border-accent/30 bg-surface">
      <ListRow
        icon="scan"
        title="Finish your scan"
        subtitle={draft ? `${draft.name} · ${formatSize(draft.scan)}` : "It couldn't be opened"}
        onPress={() => router.navigate("/scan/review")}
      />
    </View>
  );
}
