import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SheetList } from "@/components/ui/SheetList";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/lib/formatting";
import { sumBeadCounts } from "@/lib/pattern/countBeads";
import { searchSummaries, type PatternSummary } from "@/lib/pattern/patternSummary";

/** With a row's own padding, aligns it with the search field. */
const ROW_INSET = 2;

type PatternSelectionSheetProps = {
  summaries: PatternSummary[];
  selectedIds: string[];
  onToggle: (id: string) => void;
  onClose: () => void;
};

export function PatternSelectionSheet({
  summaries,
  selectedIds,
  onToggle,
  onClose,
}: PatternSelectionSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const [query, setQuery] = useState("");

  return (
    <Sheet ref={sheetRef} title="Shop for" isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
      </View>
      <SheetList
        data={searchSummaries(summaries, query)}
        contentContainerStyle={{ paddingHorizontal: ROW_INSET }}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            No pattern has that name.
          </Text>
        }
        renderItem={({ item: summary }) => (
          <ListRow
            leading={<PatternThumbnail pattern={summary} className="w-11 rounded-tile" />}
            title={summary.name}
            subtitle={formatCount(sumBeadCounts(summary.beadCounts), "bead")}
            isSelected={selectedIds.includes(summary.id)}
            onPress={() => onToggle(summary.id)}
          />
        )}
      />
      <Button label="Done" className="m-4" onPress={() => sheetRef.current?.close()} />
    </Sheet>
  );
}
