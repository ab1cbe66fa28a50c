import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { getProgress } from "@/lib/build/buildState";
import { formatCount, formatNumber, formatSize } from "@/lib/formatting";
import type { Pattern } from "@/lib/pattern/pattern";

import { ActionBar } from "./ActionBar";
import type { BuildViewProps } from "./buildViewProps";
import { LayoutRows } from "./LayoutRows";

export function StartView({
  pattern,
  ...viewProps
}: BuildViewProps & { pattern: Pattern }): ReactNode {
  const { state, dispatch, openSheet } = viewProps;
  const { height: windowHeight } = useWindowDimensions();
  const { placedCount, totalCount } = getProgress(state);
  const isBoardMode = state.session.mode === "board";
  const hasProgress = placedCount > 0;

  return (
    <>
      <ScrollBody>
        <Card className="gap-3 p-4">
          <View
            className="max-w-full self-center"
            style={{
              width: windowHeight * 0.27,
              transform: [{ scaleX: state.session.isMirrored ? -1 : 1 }],
            }}
          >
            <PatternThumbnail pattern={pattern} className="rounded-card" />
          </View>
          <View>
            <Text role="heading" variant="title" className="text-center">
              {hasProgress ? "Pick up where you left off" : "Ready to build"}
            </Text>
            <Text color="muted" isTabular className="text-center">
              {hasProgress
                ? `${formatNumber(placedCount)} of ${formatCount(totalCount, "bead")} placed`
                : `${formatSize(pattern)} · ${formatCount(totalCount, "bead")}`}
            </Text>
          </View>
          {hasProgress && <ProgressBar label="Overall" fraction={placedCount / totalCount} />}
        </Card>
        <LayoutRows {...viewProps} />
        {hasProgress && (
          <Button
            label="Start over"
            variant="plain"
            size="small"
            onPress={() => openSheet("startOver")}
          />
        )}
      </ScrollBody>
      <ActionBar isStacked>
        <Button
          label="Manual mode"
          icon="eye"
          variant={isBoardMode ? "secondary" : "primary"}
          onPress={() => dispatch({ type: "startManual" })}
        />
        <Button
          label="Connect a board"
          icon="bluetooth"
          variant={isBoardMode ? "primary" : "secondary"}
          onPress={() => openSheet("boards")}
        />
      </ActionBar>
    </>
  );
}
