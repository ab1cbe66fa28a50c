import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { KeepAwake } from "@/components/ui/KeepAwake";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { TaskProgress } from "@/hooks/backup/useStoppableTask";
import { formatCount, formatNumber } from "@/lib/formatting";

type TaskProgressPanelProps = { label: string; progress: TaskProgress; onStop: () => void };

/** Takes the place of a footer's buttons while their work runs. */
export function TaskProgressPanel({ label, progress, onStop }: TaskProgressPanelProps): ReactNode {
  const { doneCount, totalCount } = progress;
  return (
    <>
      <KeepAwake />
      <ProgressBar label={label} fraction={totalCount > 0 ? (doneCount + 1) / totalCount : 0} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{label}…</Text>
          {totalCount > 0 && (
            <Text variant="caption" color="muted" isTabular>
              {formatNumber(doneCount + 1)} of {formatCount(totalCount, "pattern")}
            </Text>
          )}
        </View>
        <Button label="Stop" variant="secondary" size="small" onPress={onStop} />
      </View>
    </>
  );
}
