import { useRouter, type Href } from "expo-router";
import type { ReactNode } from "react";

import { MenuSheet } from "@/components/ui/MenuSheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useDuplicatePattern } from "@/hooks/patterns/useDuplicatePattern";
import type { Pattern } from "@/lib/pattern/pattern";

type PatternMenuSheetProps = {
  pattern: Pattern;
  onOpenSheet: (sheet: "rename" | "layout" | "delete") => void;
  onNavigate: (href: Href) => void;
  onClose: () => void;
};

export function PatternMenuSheet({
  pattern,
  onOpenSheet,
  onNavigate,
  onClose,
}: PatternMenuSheetProps): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const duplication = useDuplicatePattern();

  async function duplicatePattern(): Promise<void> {
    try {
      const { id, name } = await duplication.mutateAsync(pattern);
      const action = { label: "Open", onPress: () => router.navigate(`/pattern/${id}`) };
      showToast({ message: `Saved as “${name}”`, action });
    } catch {
      showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" });
    }
  }

  return (
    <MenuSheet
      title={pattern.name}
      onClose={onClose}
      items={[
        { icon: "edit", title: "Rename", onPress: () => onOpenSheet("rename") },
        { icon: "rotate", title: "Mirror, rotate or resize", onPress: () => onOpenSheet("layout") },
        { icon: "copy", title: "Duplicate", onPress: duplicatePattern },
        {
          icon: "print",
          title: "Export or print",
          onPress: () => onNavigate(`/pattern/${pattern.id}/export`),
        },
        {
          icon: "community",
          title: "Publish",
          onPress: () => onNavigate(`/publish?patternId=${pattern.id}`),
        },
        {
          icon: "delete",
          title: "Delete",
          isDestructive: true,
          onPress: () => onOpenSheet("delete"),
        },
      ]}
    />
  );
}
