import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SheetList } from "@/components/ui/SheetList";
import { Text } from "@/components/ui/Text";
import { SCREEN_PADDING } from "@/constants/theme";
import { useColorGrid } from "@/hooks/useColorGrid";
import { playHaptic } from "@/lib/haptics";
import { listPickerSections, type PickerContext } from "@/lib/palette/listPickerSections";
import { findColorByCode } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { ColorGridRow } from "./ColorGridRow";

type ColorPickerSheetProps = PickerContext & {
  title: string;
  /** A palette index or `EMPTY_CELL`. */
  selectedValue?: number;
  /** Offers Empty, which selects `EMPTY_CELL`. */
  allowsEmpty?: boolean;
  /** Shown above the search field. */
  header?: ReactNode;
  /** Runs with a palette index or `EMPTY_CELL`, after the sheet has closed. */
  onSelect: (value: number) => void;
  onClose: () => void;
};

/** The palette: this pattern's colors, then the nearest to a reference, then all, with search. */
export function ColorPickerSheet({
  title,
  selectedValue,
  allowsEmpty = false,
  header,
  onSelect,
  onClose,
  ...context
}: ColorPickerSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const [query, setQuery] = useState("");
  const rows = useColorGrid(listPickerSections(context, query));

  async function selectValue(value: number): Promise<void> {
    playHaptic("selection");
    await sheetRef.current?.close();
    onSelect(value);
  }

  function selectTypedCode(): void {
    const color = findColorByCode(query);
    if (color) void selectValue(color.sortIndex);
  }

  return (
    <Sheet ref={sheetRef} title={title} isScrollable={false} onClose={onClose}>
      <View className="gap-3 px-4 pb-1">
        {header}
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              placeholder="Search by code"
              autoCapitalize="characters"
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={selectTypedCode}
            />
          </View>
          {allowsEmpty && (
            <Button
              label="Empty"
              icon="block"
              size="small"
              variant={selectedValue === EMPTY_CELL ? "outline" : "secondary"}
              onPress={() => selectValue(EMPTY_CELL)}
            />
          )}
        </View>
      </View>
      <SheetList
        data={rows}
        initialNumToRender={7}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            No color has that code or name.
          </Text>
        }
        renderItem={({ item: row }) => (
          <ColorGridRow
            row={row}
            selectedIndex={selectedValue}
            onSelect={(color) => selectValue(color.sortIndex)}
          />
        )}
      />
    </Sheet>
  );
}
