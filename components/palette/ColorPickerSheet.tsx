import { useRef, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { FlatList } from "react-native-actions-sheet";

import { Button } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/SearchField";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SCREEN_PADDING } from "@/constants/theme";
import { playHaptic } from "@/lib/haptics";
import {
  listPickerSections,
  type PickerContext,
  type PickerSection,
} from "@/lib/palette/listPickerSections";
import { findColorByCode } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { ColorOption } from "./ColorOption";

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

/** In points. */
const MIN_OPTION_WIDTH = 56;
const LIST_HEIGHT_SHARE = 0.46;

/** Splits sections into list rows. Only a section's first row has its title. */
function splitIntoRows(sections: PickerSection[], columnCount: number): Partial<PickerSection>[] {
  return sections.flatMap(({ title, colors }) =>
    Array.from({ length: Math.ceil(colors.length / columnCount) }, (_, rowIndex) => ({
      title: rowIndex === 0 ? title : undefined,
      colors: colors.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  );
}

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
  const window = useWindowDimensions();
  const rowWidth = window.width - 2 * SCREEN_PADDING;
  const columnCount = Math.floor(rowWidth / MIN_OPTION_WIDTH);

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
      <FlatList
        data={splitIntoRows(listPickerSections(context, query), columnCount)}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ height: window.height * LIST_HEIGHT_SHARE, flexShrink: 1 }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            No color has that code or name.
          </Text>
        }
        renderItem={({ item: row }) => (
          <>
            {row.title !== undefined && (
              <View className="pb-1.5 pt-3">
                <SectionLabel>{row.title}</SectionLabel>
              </View>
            )}
            <View className="flex-row">
              {row.colors?.map((color) => (
                <ColorOption
                  key={color.code}
                  color={color}
                  width={rowWidth / columnCount}
                  isSelected={color.sortIndex === selectedValue}
                  onPress={() => selectValue(color.sortIndex)}
                />
              ))}
            </View>
          </>
        )}
      />
    </Sheet>
  );
}
