import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASSES } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { useGalleryColumnCount } from "@/hooks/useGalleryColumnCount";
import { useTextWidth } from "@/hooks/useTextWidth";
import { formatDay, formatSize } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

import { PatternBadge } from "./PatternBadge";
import { PatternThumbnail } from "./PatternThumbnail";

type PatternCardProps = { summary: PatternSummary; onOpen: () => void; onOpenMenu: () => void };

/** Below this text width, "104 × 104 · Yesterday" does not fit one line of a card. */
const MIN_ONE_LINE_DETAILS_WIDTH = 360;

export function PatternCard({ summary, onOpen, onOpenMenu }: PatternCardProps): ReactNode {
  const isFullWidth = useGalleryColumnCount() === 1;
  const areDetailsStacked = useTextWidth() < MIN_ONE_LINE_DETAILS_WIDTH;
  const details = [formatSize(summary), formatDay(summary.updatedAt)];
  return (
    <View>
      <SpringPressable onPress={onOpen} onLongPress={onOpenMenu} surfaceClassName={CARD_CLASSES}>
        <PatternThumbnail
          pattern={summary}
          className={isFullWidth ? "ml-3 mt-3 w-1/2 rounded-tile" : ""}
        />
        <View className="px-3 py-2.5">
          <Text variant="label" numberOfLines={isFullWidth ? 4 : 1}>
            {summary.name}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={areDetailsStacked ? 2 : 1}
            adjustsFontSizeToFit
          >
            {details.join(areDetailsStacked && !isFullWidth ? "\n" : " · ")}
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
