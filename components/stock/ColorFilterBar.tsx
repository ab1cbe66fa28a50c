import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { SearchField } from "@/components/ui/SearchField";
import type { ColorFilter } from "@/hooks/stock/useColorFilter";
import { SERIES_NAMES } from "@/lib/palette/series";

type ColorFilterBarProps = {
  filter: ColorFilter;
  onChange: (changes: Partial<ColorFilter>) => void;
};

export function ColorFilterBar({ filter, onChange }: ColorFilterBarProps): ReactNode {
  return (
    <View className="gap-1.5 pb-1">
      <View className="px-4">
        <SearchField
          placeholder="Search by code or name"
          value={filter.query}
          // The selected series may be scrolled out of sight, and must not hide a match.
          onChangeText={(query) => onChange({ query, series: null })}
        />
      </View>
      <ChipRow>
        <Chip
          label="All"
          isSelected={filter.series === null && !filter.isOwnedOnly}
          onPress={() => onChange({ series: null, isOwnedOnly: false })}
        />
        <Chip
          label="Owned"
          isSelected={filter.isOwnedOnly}
          onPress={() => onChange({ isOwnedOnly: !filter.isOwnedOnly })}
        />
        {Object.keys(SERIES_NAMES).map((series) => (
          <Chip
            key={series}
            label={series}
            isSelected={filter.series === series}
            onPress={() => onChange({ series: filter.series === series ? null : series })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
