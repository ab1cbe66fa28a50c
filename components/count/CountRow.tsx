import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { ColorLabel } from "@/components/stock/ColorLabel";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import type { ColorRequirement } from "@/lib/stock/shortage";

import { CountColumns } from "./CountColumns";

/** A figure shrinks to fit its column, so that it is never cut short. */
const FIGURE_PROPS = {
  isTabular: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

type CountRowProps = {
  requirement: ColorRequirement;
  brandCode: string | undefined;
  onPress: () => void;
};

export function CountRow({ requirement, brandCode, onPress }: CountRowProps): ReactNode {
  const color = PALETTE[requirement.colorIndex];
  const needText = formatNumber(requirement.neededCount);
  const stockText = formatNumber(requirement.stockCount);
  const shortText = formatNumber(requirement.shortCount);

  return (
    <Pressable
      role="button"
      aria-label={`${color.code}: need ${needText}, in stock ${stockText}, short ${shortText}`}
      accessibilityHint={brandCode}
      onPress={onPress}
      className="min-h-14 justify-center py-2 active:bg-raised"
    >
      <CountColumns
        color={<ColorLabel color={color} />}
        need={
          <Text variant="label" {...FIGURE_PROPS}>
            {needText}
          </Text>
        }
        stock={
          <Text variant="caption" color="muted" {...FIGURE_PROPS}>
            {stockText}
          </Text>
        }
        short={
          requirement.shortCount === 0 ? (
            <Icon name="check" size={18} color="success" />
          ) : (
            <View className="rounded-full bg-danger/15 px-1.5 py-[3px]">
              <Text
                variant="captionStrong"
                color="dangerText"
                className="min-w-5 text-center"
                {...FIGURE_PROPS}
              >
                {shortText}
              </Text>
            </View>
          )
        }
      />
      {brandCode !== undefined && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} className="-mt-1 pl-14">
          {brandCode}
        </Text>
      )}
    </Pressable>
  );
}
