import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { Gallery } from "@/components/ui/Gallery";
import { MenuSheet } from "@/components/ui/MenuSheet";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

import { DeletePatternSheet } from "./DeletePatternSheet";
import { PatternCard } from "./PatternCard";
import { RenameSheet } from "./RenameSheet";

type PatternGalleryProps = {
  summaries: PatternSummary[];
  bottomInset: number;
  /** Shown in place of an empty gallery. */
  emptyState: ReactNode;
};

export function PatternGallery({
  summaries,
  bottomInset,
  emptyState,
}: PatternGalleryProps): ReactNode {
  const router = useRouter();
  const [menuPattern, setMenuPattern] = useState<PatternSummary | null>(null);
  const [patternToRename, setPatternToRename] = useState<PatternSummary | null>(null);
  const [patternToDelete, setPatternToDelete] = useState<PatternSummary | null>(null);

  return (
    <>
      {summaries.length === 0 ? (
        emptyState
      ) : (
        <Gallery
          data={summaries}
          bottomInset={bottomInset}
          renderCard={(summary) => (
            <PatternCard
              summary={summary}
              onOpen={() => router.navigate(`/pattern/${summary.id}`)}
              onOpenMenu={() => setMenuPattern(summary)}
            />
          )}
        />
      )}
      {menuPattern && (
        <MenuSheet
          title={menuPattern.name}
          onClose={() => setMenuPattern(null)}
          items={[
            {
              icon: "cart",
              title: "Bead count",
              onPress: () => router.navigate(`/pattern/${menuPattern.id}/count`),
            },
            {
              icon: "patterns",
              title: "Build",
              onPress: () => router.navigate(`/pattern/${menuPattern.id}/build`),
            },
            {
              icon: "print",
              title: "Export or print",
              onPress: () => router.navigate(`/pattern/${menuPattern.id}/export`),
            },
            { icon: "edit", title: "Rename", onPress: () => setPatternToRename(menuPattern) },
            {
              icon: "delete",
              title: "Delete",
              isDestructive: true,
              onPress: () => setPatternToDelete(menuPattern),
            },
          ]}
        />
      )}
      {patternToRename && (
        <RenameSheet pattern={patternToRename} onClose={() => setPatternToRename(null)} />
      )}
      {patternToDelete && (
        <DeletePatternSheet pattern={patternToDelete} onClose={() => setPatternToDelete(null)} />
      )}
    </>
  );
}
