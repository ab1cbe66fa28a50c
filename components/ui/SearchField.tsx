import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TEXT_INPUT_DEFAULTS } from "./TextField";

type SearchFieldProps = TextInputProps & {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-card bg-raised pl-3.5">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 font-regular text-[15px] text-foreground outline-none"
        {...TEXT_INPUT_DEFAULTS}
        maxFontSizeMultiplier={1.5}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          variant="muted"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
