import { useMutation } from "@tanstack/react-query";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/CardRow";
import { PaddedList } from "@/components/ui/PaddedList";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackScreen } from "@/components/ui/StackScreen";
import { Text } from "@/components/ui/Text";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useStock } from "@/hooks/stock/useStock";
import { useUndoableStockChange } from "@/hooks/stock/useUndoableStockChange";
import { formatCount } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { sumBeadCounts, type BeadCount } from "@/lib/pattern/countBeads";
import { getQuantity } from "@/lib/stock/stock";
import { computeNewQuantity, type StockChange } from "@/lib/stock/stockChange";

import { QuantityChangeRow } from "./QuantityChangeRow";
import { StockFallback } from "./StockFallback";

const MODE_OPTIONS = [
  { value: "add", label: "Add" },
  { value: "set", label: "Replace" },
] as const;

const MODE_EXPLANATIONS = {
  add: "These beads are added to the ones you have.",
  set: "These colors get the new quantities. Other colors stay as they are.",
};

type StockChangePreviewProps = PropsWithChildren<{
  title: string;
  beadCounts: BeadCount[];
  /** Holds until the user chooses a mode. */
  defaultMode?: StockChange["mode"];
  onApplied: () => void;
}>;

/** A screen with the form given as children, then each color's old and new quantity. */
export function StockChangePreview({
  title,
  beadCounts,
  defaultMode = "add",
  onApplied,
  children,
}: StockChangePreviewProps): ReactNode {
  const { data: stock } = useStock();
  const [chosenMode, setChosenMode] = useState<StockChange["mode"]>();
  const mode = chosenMode ?? defaultMode;
  const application = useMutation({ mutationFn: useUndoableStockChange() });

  if (!stock) {
    return (
      <StackScreen title={title}>
        <StockFallback />
      </StackScreen>
    );
  }

  const colorTotal = formatCount(beadCounts.length, "color");
  const beadTotal = formatCount(sumBeadCounts(beadCounts), "bead");
  const successMessage =
    mode === "add" ? `Added ${beadTotal} to your stock.` : `Updated ${colorTotal}.`;

  const footer = (
    <>
      {application.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <Button
        label={mode === "add" ? "Add to stock" : "Replace quantities"}
        isDisabled={beadCounts.length === 0}
        isBusy={application.isPending || application.isSuccess}
        onPress={() =>
          application.mutate(
            { change: { mode, beadCounts }, successMessage },
            { onSuccess: onApplied },
          )
        }
      />
    </>
  );

  const header = (
    <View className="gap-4 py-2">
      {children}
      {beadCounts.length > 0 && (
        <>
          <View className="gap-2">
            <SegmentedControl
              label="Add or replace"
              options={MODE_OPTIONS}
              value={mode}
              onChange={setChosenMode}
            />
            <Text variant="caption" color="muted">
              {MODE_EXPLANATIONS[mode]}
            </Text>
          </View>
          <SectionLabel>{`Preview · ${colorTotal} · ${beadTotal}`}</SectionLabel>
        </>
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StackScreen title={title} footer={footer}>
        <PaddedList
          data={beadCounts}
          ListHeaderComponent={header}
          keyExtractor={({ colorIndex }) => PALETTE[colorIndex].code}
          renderItem={({ item: { colorIndex, count }, index }) => {
            const oldQuantity = getQuantity(stock, colorIndex);
            return (
              <CardRow isFirst={index === 0} isLast={index === beadCounts.length - 1}>
                <QuantityChangeRow
                  color={PALETTE[colorIndex]}
                  oldQuantity={oldQuantity}
                  newQuantity={computeNewQuantity(oldQuantity, mode, count)}
                />
              </CardRow>
            );
          }}
        />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}
