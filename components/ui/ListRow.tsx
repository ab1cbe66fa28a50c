import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useIsLargeText } from "@/hooks/useTextWidth";
import { playHaptic } from "@/lib/haptics";

import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Drawn in a tinted tile. `leading` takes any other content. */
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row; null leaves it out. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a choice, with a check mark in place of the chevron. */
  isSelected?: boolean;
  onPress?: () => void;
};

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 px-3.5 py-2.5";

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  // At large text the title keeps 170 points, and a trailing control that does not fit goes under it.
  const canWrap = isLargeText && Boolean(trailing);
  const rowClasses = `${ROW_CLASSES} ${canWrap ? "flex-wrap justify-end" : ""}`;
  const valueText = value !== undefined && (
    <Text
      variant="caption"
      color="muted"
      isTabular
      className={isLargeText ? "" : "max-w-[45%] text-right"}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && (
        <View
          className={`h-[34px] w-[34px] items-center justify-center rounded-tile ${isDestructive ? "bg-danger/15" : "bg-accent/15"}`}
        >
          <Icon name={icon} size={18} color={isDestructive ? "dangerText" : "accent"} />
        </View>
      )}
      {leading}
      <View className={canWrap ? "grow basis-[170px]" : "flex-1"}>
        <Text variant="label" color={isDestructive ? "dangerText" : "foreground"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {isSelected !== undefined ? (
        <Icon
          name={isSelected ? "checkCircle" : "circle"}
          size={22}
          color={isSelected ? "accent" : "muted"}
        />
      ) : trailing === undefined && onPress ? (
        <Icon name="forward" size={16} color="muted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={`${rowClasses} active:bg-raised`}
    >
      {content}
    </Pressable>
  );
}
