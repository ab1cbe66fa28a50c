import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { useSaveToggle } from "@/hooks/community/useSaveToggle";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { formatCount, formatNumber } from "@/lib/formatting";

const VARIANTS = {
  card: {
    surfaceClass: "min-h-11 min-w-11 justify-end gap-1 pl-2 pr-3",
    iconSize: 15,
    textVariant: "caption",
    color: "muted",
    // The count is part of the card's content, so it stays readable.
    disabledClass: "",
  },
  pill: {
    surfaceClass: "min-h-[52px] justify-center gap-2 rounded-full bg-raised px-5",
    iconSize: 20,
    textVariant: "headline",
    color: "foreground",
    disabledClass: "opacity-40",
  },
} as const;

type SaveButtonProps = {
  post: PostSummary;
  variant: keyof typeof VARIANTS;
  /** Puts a word before the count, where there is room. */
  hasLabel?: boolean;
  className?: string;
};

export function SaveButton({ post, variant, hasLabel, className }: SaveButtonProps): ReactNode {
  const { isSaved, saveCount, toggleSaved } = useSaveToggle(post);
  const isOnline = useIsOnline();
  const { surfaceClass, iconSize, textVariant, color, disabledClass } = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={`${isSaved ? "Unsave" : "Save"} ${post.title}, ${formatCount(saveCount, "save")}`}
      disabled={!isOnline}
      onPress={toggleSaved}
      className={className}
      surfaceClassName={`flex-row items-center ${surfaceClass} ${isOnline ? "" : disabledClass}`}
    >
      <Icon
        name={isSaved ? "bookmarkFilled" : "bookmark"}
        size={iconSize}
        color={isSaved ? "accent" : color}
      />
      <Text variant={textVariant} color={color} isTabular maxFontSizeMultiplier={1.5}>
        {hasLabel && `${isSaved ? "Saved" : "Save"} · `}
        {formatNumber(saveCount)}
      </Text>
    </SpringPressable>
  );
}
