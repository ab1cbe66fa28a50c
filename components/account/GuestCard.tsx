import type { ReactNode } from "react";
import { View } from "react-native";

import { BeadPicture } from "@/components/ui/BeadPicture";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/hooks/useTextWidth";

import { SignInOptions } from "./SignInOptions";

export function GuestCard(): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-4">
        {!isLargeText && <BeadPicture name="heart" size={68} />}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="headline">
            Join the community
          </Text>
          <Text variant="caption" color="muted">
            Save patterns, follow artists and share what you make.
          </Text>
        </View>
      </View>
      <SignInOptions />
    </Card>
  );
}
