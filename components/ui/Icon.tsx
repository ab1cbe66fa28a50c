import Ionicons from "@expo/vector-icons/Ionicons";
import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { colors, type ColorToken } from "@/constants/theme";

import { ICONS, type IconName } from "./icons";

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactNode {
  const [symbolName, ioniconName] = ICONS[name];
  return Platform.OS === "ios" ? (
    <SymbolView aria-hidden name={symbolName} size={size} tintColor={colors[color]} />
  ) : (
    <Ionicons aria-hidden name={ioniconName} size={size} color={colors[color]} />
  );
}
