import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useDeletePattern } from "@/hooks/patterns/usePatternMutations";
import { formatCount } from "@/lib/formatting";

export function UnreadablePatternsBanner({ ids }: { ids: string[] }): ReactNode {
  const deletion = useDeletePattern();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countText = formatCount(ids.length, "pattern");

  return (
    <>
      {ids.length > 0 && (
        <View className="px-4 pb-2">
          <Banner
            tone="danger"
            message={`${countText} couldn't be opened. Nothing was deleted.`}
            action={{ label: "Details", onPress: () => setIsSheetOpen(true) }}
          />
        </View>
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title="Some files can't be read"
          description="They are damaged, or were saved by a newer version of Peglight. Updating the app or restoring a backup may bring them back."
          confirmLabel="Delete these files"
          cancelLabel="Keep them"
          isDestructive
          describeError={() => "Couldn't delete the files. Try again."}
          onConfirm={() => Promise.all(ids.map((id) => deletion.mutateAsync(id)))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
