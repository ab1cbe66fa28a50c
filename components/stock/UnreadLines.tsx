import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/lib/formatting";
import type { UnreadLine } from "@/lib/stock/list/parseStockList";

const INITIAL_LINE_COUNT = 3;
const PAGE_LINE_COUNT = 50;

export function UnreadLines({ lines }: { lines: UnreadLine[] }): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_LINE_COUNT);
  if (lines.length === 0) return null;

  const hiddenCount = lines.length - shownCount;
  return (
    <View className="gap-2.5 rounded-card border border-danger/30 bg-danger/10 p-3.5">
      <View role="alert" className="flex-row items-center gap-2">
        <Icon name="warning" size={18} color="dangerText" />
        <Text variant="label" className="flex-1">
          {formatCount(lines.length, "line")} can&apos;t be read
        </Text>
      </View>
      {lines.slice(0, shownCount).map(({ lineNumber, text, reason }) => (
        <View key={lineNumber}>
          <Text variant="captionStrong" numberOfLines={1}>
            Line {formatNumber(lineNumber)}: {text}
          </Text>
          <Text variant="caption" color="dangerText" numberOfLines={4}>
            {reason}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatNumber(Math.min(hiddenCount, PAGE_LINE_COUNT))} more`}
          variant="plain"
          size="small"
          onPress={() => setShownCount(shownCount + PAGE_LINE_COUNT)}
        />
      )}
      <Text variant="caption" color="muted">
        Correct the list above, or go on without what can&apos;t be read.
      </Text>
    </View>
  );
}
