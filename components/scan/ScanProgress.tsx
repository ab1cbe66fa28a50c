import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

type ScanProgressProps = { fraction: number; onCancel: () => void };

const LABEL = "Reading the pattern";

export function ScanProgress({ fraction, onCancel }: ScanProgressProps): ReactNode {
  return (
    <>
      <View className="min-h-9 justify-between gap-2">
        <View className="flex-row justify-between">
          <Text variant="label" className="shrink">
            {LABEL}
          </Text>
          <Text variant="label" color="muted" isTabular>
            {Math.round(fraction * 100)}%
          </Text>
        </View>
        <ProgressBar label={LABEL} fraction={fraction} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
