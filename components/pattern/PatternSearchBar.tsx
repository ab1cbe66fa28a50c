import type { ReactNode } from "react";
import { View } from "react-native";

import { SearchField } from "@/components/ui/SearchField";
import { useHardwareBack } from "@/hooks/useHardwareBack";

type PatternSearchBarProps = {
  query: string;
  onChange: (query: string) => void;
  /** Android's back button closes the search, and not the app. */
  onClose: () => void;
};

export function PatternSearchBar({ query, onChange, onClose }: PatternSearchBarProps): ReactNode {
  useHardwareBack(onClose);
  return (
    <View className="px-4 pb-2">
      <SearchField autoFocus placeholder="Search by name" value={query} onChangeText={onChange} />
    </View>
  );
}
