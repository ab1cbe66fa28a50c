import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export const CARD_CLASSES = "overflow-hidden rounded-card border border-border bg-surface";

export function Card({ className = "", ...viewProps }: ViewProps): ReactNode {
  return <View className={`${CARD_CLASSES} ${className}`} {...viewProps} />;
}
