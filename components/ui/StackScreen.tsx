import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/hooks/useGoBack";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StackScreenProps = PropsWithChildren<{
  title: string;
  /** Plain icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main actions, kept within thumb reach above the home bar. */
  footer?: ReactNode;
  onBack?: () => void;
}>;

export function StackScreen({
  title,
  actions,
  footer,
  onBack,
  children,
}: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {/* The two sides grow equally, which centers the title until one side needs more room. */}
      <View className="min-h-[52px] flex-row items-center px-1.5">
        <View className="min-w-11 flex-1 flex-row">
          <IconButton
            icon="back"
            label="Back"
            variant="accent"
            onPress={() => (onBack ?? goBack)()}
          />
        </View>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink px-1"
        >
          {title}
        </Text>
        <View className="flex-1 flex-row justify-end" style={{ minWidth: actionsWidth }}>
          <View
            className="flex-row"
            onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
          >
            {actions}
          </View>
        </View>
      </View>
      <View className="flex-1">{children}</View>
      {footer ? <View className="gap-3 border-t border-border px-4 py-3">{footer}</View> : null}
    </View>
  );
}
