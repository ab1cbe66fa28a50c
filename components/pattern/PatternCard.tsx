import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASSES } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { formatDay, formatSize } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

import { PatternBadge } from "./PatternBadge";
import { PatternThumbnail } from "./PatternThumbnail";

type PatternCardProps = { summary: PatternSummary; onOpen: () => void; onOpenMenu: () => void };

export function PatternCard({ summary, onOpen, onOpenMenu }: PatternCardProps): ReactNode {
  return (
    <View>
      <SpringPressable onPress={onOpen} onLongPress={onOpenMenu} surfaceClassName={CARD_CLASSES}>
        <PatternThumbnail pattern={summary} />
        <View className="px-3 py-2.5">
          <Text variant="label" numberOfLines={1}>
            {summary.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatSize(summary)} · {formatDay(summary.updatedAt)}
          </Text>
          <View className="mr-7 mt-1.5 min-h-[21px]">
            <PatternBadge summary={summary} />
          </View>
        </View>
      </SpringPressable>
      <IconButton
        icon="more"
        label={`Actions for ${summary.name}`}
        variant="muted"
        onPress={onOpenMenu}
        className="absolute bottom-0 right-0"
      />
    </View>
  );
}
