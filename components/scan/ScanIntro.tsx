import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/Text";

import { ScanIllustration } from "./ScanIllustration";

/** The illustration's size is the screen's height times the share, less the offset in points. Large text shrinks it. */
const ILLUSTRATION_SHARE = 0.45;
const ILLUSTRATION_OFFSET = 140;

export function ScanIntro(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="grow items-center justify-center px-6 py-4">
      <ScanIllustration
        size={(height * ILLUSTRATION_SHARE - ILLUSTRATION_OFFSET) / Math.max(1, fontScale)}
      />
      <Text role="heading" variant="title" className="mt-5 text-center">
        Count every bead
      </Text>
      <Text color="muted" className="mt-1.5 max-w-[310px] text-center">
        Use a screenshot, or photograph the whole grid in even light. It is read on your phone, even
        offline.
      </Text>
    </View>
  );
}
