import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/CardRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PaddedList } from "@/components/ui/PaddedList";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { StackScreen } from "@/components/ui/StackScreen";
import { useStockSettings } from "@/hooks/stock/useStockSettings";
import { formatCount } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import {
  listShoppingItems,
  mergeBeadCounts,
  summarizeShoppingItems,
  type ShoppingItem,
} from "@/lib/stock/shoppingList";
import { compareWithStock } from "@/lib/stock/shortage";
import type { Stock } from "@/lib/stock/stock";
import { toggleMember } from "@/lib/toggleMember";

import { BagSizeSheet } from "./BagSizeSheet";
import { PatternSelectionSheet } from "./PatternSelectionSheet";
import { PurchaseSheet } from "./PurchaseSheet";
import { ShareListButton } from "./ShareListButton";
import { ShoppingItemRow } from "./ShoppingItemRow";

type ShoppingListViewProps = { summaries: PatternSummary[]; initialIds: string[]; stock: Stock };

export function ShoppingListView({
  summaries,
  initialIds,
  stock,
}: ShoppingListViewProps): ReactNode {
  const { bagSize } = useStockSettings();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [skippedIndexes, setSkippedIndexes] = useState<number[]>([]);
  const [openSheet, setOpenSheet] = useState<"patterns" | "bagSize" | null>(null);
  const [purchasedItems, setPurchasedItems] = useState<ShoppingItem[] | null>(null);

  const patterns = summaries.filter(({ id }) => selectedIds.includes(id));
  const beadCounts = mergeBeadCounts(patterns.map((pattern) => pattern.beadCounts));
  const items = listShoppingItems(compareWithStock(beadCounts, stock), bagSize);
  const includedItems = items.filter(({ colorIndex }) => !skippedIndexes.includes(colorIndex));

  const header = (
    <View className="gap-5 py-2">
      <ListGroup>
        <ListRow
          icon="patterns"
          title="Patterns"
          subtitle={
            patterns.length > 1
              ? formatCount(patterns.length, "pattern")
              : (patterns.at(0)?.name ?? "None chosen")
          }
          onPress={() => setOpenSheet("patterns")}
        />
        <ListRow
          icon="cart"
          title="Bag size"
          subtitle={formatCount(bagSize, "bead")}
          onPress={() => setOpenSheet("bagSize")}
        />
      </ListGroup>
      {items.length > 0 && (
        <SectionLabel>{summarizeShoppingItems(includedItems, bagSize)}</SectionLabel>
      )}
    </View>
  );

  const emptyState =
    patterns.length === 0 ? (
      <EmptyState
        picture="flower"
        title="What will you make?"
        message="Choose patterns to see the beads they need together."
      >
        <Button label="Choose patterns" onPress={() => setOpenSheet("patterns")} />
      </EmptyState>
    ) : (
      <EmptyState picture="check" title="Nothing to buy" message="Your stock covers every bead." />
    );

  const footer = items.length > 0 && (
    <>
      <Button
        label="I bought these"
        variant="secondary"
        isDisabled={includedItems.length === 0}
        onPress={() => setPurchasedItems(includedItems)}
      />
      <ShareListButton patternNames={patterns.map(({ name }) => name)} items={includedItems} />
    </>
  );

  return (
    <StackScreen title="Shopping list" footer={footer}>
      <PaddedList
        data={items}
        keyExtractor={({ colorIndex }) => String(colorIndex)}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
            <ShoppingItemRow
              item={item}
              isIncluded={includedItems.includes(item)}
              onToggle={() => setSkippedIndexes(toggleMember(skippedIndexes, item.colorIndex))}
            />
          </CardRow>
        )}
      />
      {openSheet === "patterns" && (
        <PatternSelectionSheet
          summaries={summaries}
          selectedIds={selectedIds}
          onToggle={(id) => setSelectedIds(toggleMember(selectedIds, id))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "bagSize" && <BagSizeSheet onClose={() => setOpenSheet(null)} />}
      {purchasedItems && (
        <PurchaseSheet items={purchasedItems} onClose={() => setPurchasedItems(null)} />
      )}
    </StackScreen>
  );
}
