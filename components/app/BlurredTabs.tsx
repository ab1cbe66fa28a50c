import { BlurView } from "expo-blur";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { colors, fontFamilies } from "@/constants/theme";
import { useTabBarInset } from "@/hooks/useTabBarInset";

import { TABS } from "./tabs";

function renderBackground(): ReactNode {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      {/* Keeps the labels' contrast over the light pegboard. */}
      <View className="flex-1 bg-background/90" />
    </BlurView>
  );
}

export function BlurredTabs(): ReactNode {
  const height = useTabBarInset();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { position: "absolute", height, borderTopColor: colors.border, elevation: 0 },
        tabBarBackground: renderBackground,
      }}
    >
      {TABS.map(({ route, title, icon, selectedIcon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? selectedIcon : icon}
                size={23}
                color={focused ? "accent" : "muted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
