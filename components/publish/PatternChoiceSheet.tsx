import { useRef, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SheetList } from "@/components/ui/SheetList";
import { formatDay, formatSize } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

const MAX_LIST_HEIGHT_FRACTION = 0.65;

type PatternChoiceSheetProps = {
  summaries: PatternSummary[];
  onChoose: (id: string) => void;
  onClose: () => void;
};

export function PatternChoiceSheet({
  summaries,
  onChoose,
  onClose,
}: PatternChoiceSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { height } = useWindowDimensions();
  return (
    <Sheet ref={sheetRef} title="Choose a pattern" isScrollable={false} onClose={onClose}>
      <SheetList
        data={summaries}
        keyExtractor={(summary) => summary.id}
        style={{ maxHeight: height * MAX_LIST_HEIGHT_FRACTION }}
        contentContainerStyle={{ paddingBottom: 16 }}
        renderItem={({ item: summary }) => (
          <ListRow
            leading={<PatternThumbnail pattern={summary} className="w-14 rounded-tile" />}
            title={summary.name}
            subtitle={`${formatSize(summary)} · ${formatDay(summary.updatedAt)}`}
            onPress={() => {
              onChoose(summary.id);
              void sheetRef.current?.close();
            }}
          />
        )}
      />
    </Sheet>
  );
}
