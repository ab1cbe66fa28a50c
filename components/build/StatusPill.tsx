import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";

import type { BuildViewProps } from "./buildViewProps";
import { describeSection } from "./describeBuild";

const STATUSES = {
  manual: { label: "Manual", icon: "eye", color: "accent" },
  board: { label: "Board connected", icon: "bluetooth", color: "success" },
  paused: { label: "Paused", icon: "bluetooth", color: "dangerText" },
} as const;

/** The mode, and the section if there are several. Pressing it then shows the sections. */
export function StatusPill({ state, dispatch }: Omit<BuildViewProps, "openSheet">): ReactNode {
  const isPaused = state.status === "paused";
  const { label, icon, color } = STATUSES[isPaused ? "paused" : state.session.mode];
  const hasSections = state.sections.length > 1;
  const canShowSections = hasSections && !isPaused;
  return (
    <View className="flex-1 flex-row">
      <SpringPressable
        aria-label={hasSections ? `${label}, ${describeSection(state)}` : label}
        disabled={!canShowSections}
        onPress={() => dispatch({ type: "showSections" })}
        className="min-h-11 shrink justify-center"
        surfaceClassName="min-h-8 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3"
      >
        <Icon name={icon} size={15} color={color} />
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          className="shrink"
        >
          {hasSections ? describeSection(state) : label}
        </Text>
        {canShowSections && <Icon name="forward" size={12} color="muted" />}
      </SpringPressable>
    </View>
  );
}
