import { useRouter } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";

import { ColorSheets, type OpenColorSheet } from "@/components/stock/ColorSheets";
import { ShareListButton } from "@/components/shopping/ShareListButton";
import { StockFallback } from "@/components/stock/StockFallback";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { StackScreen } from "@/components/ui/StackScreen";
import { useStock } from "@/hooks/stock/useStock";
import { useStockSettings } from "@/hooks/stock/useStockSettings";
import { useSubstitution } from "@/hooks/stock/useSubstitution";
import { PALETTE } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import type { Pattern } from "@/lib/pattern/pattern";
import { listShoppingItems, summarizeShoppingItems } from "@/lib/stock/shoppingList";
import { compareWithStock, type ColorRequirement } from "@/lib/stock/shortage";

import { CountSummary } from "./CountSummary";
import { CountTable } from "./CountTable";
import { SubstituteSheet } from "./SubstituteSheet";
import { SubtractRow } from "./SubtractRow";

type ShortColor = { pattern: Pattern; requirement: ColorRequirement };

export function BeadCountView({ pattern }: { pattern: Pattern }): ReactNode {
  const router = useRouter();
  const { data: stock } = useStock();
  const { bagSize } = useStockSettings();
  const substitution = useSubstitution(pattern);
  const beadCounts = useMemo(() => countBeads(pattern.cells), [pattern.cells]);
  const [shortColor, setShortColor] = useState<ShortColor | null>(null);
  const [colorSheet, setColorSheet] = useState<OpenColorSheet | null>(null);

  if (!stock || beadCounts.length === 0) {
    return (
      <StackScreen title="Bead count">
        {stock ? (
          <EmptyState
            picture="sparkle"
            title="No beads yet"
            message="Draw something, and its beads are counted here."
          >
            <Button
              label="Open the pattern"
              onPress={() => router.dismissTo(`/pattern/${pattern.id}`)}
            />
          </EmptyState>
        ) : (
          <StockFallback />
        )}
      </StackScreen>
    );
  }

  const requirements = compareWithStock(beadCounts, stock);
  const shoppingItems = listShoppingItems(requirements, bagSize);
  const isCovered = shoppingItems.length === 0;
  const openShoppingList = (): void => router.navigate(`/shopping-list?patternId=${pattern.id}`);
  const editQuantity = ({ colorIndex }: ColorRequirement): void =>
    setColorSheet({ kind: "quantity", color: PALETTE[colorIndex] });

  const footer = (
    <>
      {substitution.description !== undefined && (
        <Banner
          icon="swap"
          message={substitution.description}
          action={{ label: "Undo", onPress: substitution.undo.mutate }}
        />
      )}
      {isCovered ? (
        <Button
          label="Start building"
          onPress={() => router.dismissTo(`/pattern/${pattern.id}/build`)}
        />
      ) : (
        <ShareListButton patternNames={[pattern.name]} items={shoppingItems} />
      )}
    </>
  );

  const actionRows = (
    <ListGroup>
      <ListRow
        icon="cart"
        title="Bags to buy"
        subtitle={
          isCovered ? "None for this pattern" : summarizeShoppingItems(shoppingItems, bagSize)
        }
        onPress={openShoppingList}
      />
      <SubtractRow patternId={pattern.id} beadCounts={beadCounts} hint="Once you've built it" />
    </ListGroup>
  );

  return (
    <StackScreen
      title="Bead count"
      actions={
        <IconButton icon="cart" label="Shopping list" variant="plain" onPress={openShoppingList} />
      }
      footer={footer}
    >
      <CountTable
        requirements={requirements}
        header={<CountSummary pattern={pattern} requirements={requirements} />}
        footer={actionRows}
        onSelect={(requirement) =>
          requirement.shortCount > 0
            ? setShortColor({ pattern, requirement })
            : editQuantity(requirement)
        }
      />
      {shortColor && (
        <SubstituteSheet
          {...shortColor}
          stock={stock}
          onApply={substitution.apply}
          onEditStock={() => editQuantity(shortColor.requirement)}
          onClose={() => setShortColor(null)}
        />
      )}
      <ColorSheets
        openSheet={colorSheet}
        stock={stock}
        colors={beadCounts.map(({ colorIndex }) => PALETTE[colorIndex])}
        onChange={setColorSheet}
      />
    </StackScreen>
  );
}
