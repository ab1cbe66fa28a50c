import { NativeTabs } from "expo-router/native-tabs";
import type { ReactNode } from "react";

import { ICONS } from "@/components/ui/icons";
import { colors } from "@/constants/theme";

import { TABS } from "./tabs";

/** The system's own tab bar, on iOS versions that draw it as glass. */
export function GlassTabs(): ReactNode {
  return (
    <NativeTabs tintColor={colors.accent}>
      {TABS.map(({ route, title, icon, selectedIcon }) => (
        <NativeTabs.Trigger key={route} name={route} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon
            sf={{ default: ICONS[icon][0], selected: ICONS[selectedIcon][0] }}
          />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
