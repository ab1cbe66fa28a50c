import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";

type TabScreenProps = PropsWithChildren<{
  title: string;
  summary: string;
  /** Round icon buttons. */
  actions?: ReactNode;
}>;

/** The tab bar floats over the content, which pads its end by `useTabBarInset()`. */
export function TabScreen({ title, summary, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-4 py-3">
        <View className="flex-1">
          <Text role="heading" variant="display" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {summary}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
