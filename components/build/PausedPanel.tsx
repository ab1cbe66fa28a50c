import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesProvider";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTextWidth } from "@/hooks/useTextWidth";
import { MAX_RETRY_COUNT, type LinkStatus } from "@/lib/build/board/boardLink";
import { getProgress } from "@/lib/build/buildState";
import { formatNumber } from "@/lib/formatting";

import { ActionBar } from "./ActionBar";
import type { BuildViewProps } from "./buildViewProps";
import { BOARD_PROBLEMS } from "./describeBuild";

type PausedPanelProps = BuildViewProps & {
  linkStatus: LinkStatus;
  onReconnect: (boardId: string) => void;
};

/** Below this text width, the two buttons' labels would wrap side by side. */
const MIN_ONE_ROW_WIDTH = 320;

function describeAttempt(linkStatus: LinkStatus): string {
  return linkStatus.type === "retrying"
    ? `Reconnecting, try ${linkStatus.retryNumber} of ${MAX_RETRY_COUNT}`
    : "Reconnecting";
}

/** Replaces the step buttons while the board is disconnected. */
export function PausedPanel({
  state,
  dispatch,
  linkStatus,
  onReconnect,
}: PausedPanelProps): ReactNode {
  const { openSettings } = useServices();
  const { placedCount, totalCount } = getProgress(state);
  const hasFailed = linkStatus.type === "failed";
  const reason = "reason" in linkStatus ? linkStatus.reason : "connection_failed";
  const { title, message } = BOARD_PROBLEMS[reason];
  const headline = hasFailed ? title : describeAttempt(linkStatus);
  useAnnouncement(headline);
  const isStacked = useTextWidth() < MIN_ONE_ROW_WIDTH;

  return (
    <>
      <ScrollView className="shrink grow-0" contentContainerClassName="px-4 py-2.5" bounces={false}>
        <Card role="alert" className="gap-2 p-3.5">
          <View className="flex-row items-center gap-2.5">
            {hasFailed ? (
              <Icon name="warning" color="dangerText" />
            ) : (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )}
            <Text variant="headline" className="flex-1">
              {headline}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {message}
          </Text>
          {reason === "permission_denied" && (
            <Button label="Open Settings" variant="outline" size="small" onPress={openSettings} />
          )}
          <Text variant="captionStrong" isTabular>
            Paused at {formatNumber(placedCount)} of {formatNumber(totalCount)}
          </Text>
          <ProgressBar label="Overall" fraction={placedCount / totalCount} />
        </Card>
      </ScrollView>
      <ActionBar isStacked={isStacked}>
        <Button
          label="Manual mode"
          variant="secondary"
          className="shrink grow"
          onPress={() => dispatch({ type: "startManual" })}
        />
        {hasFailed && (
          <Button
            label="Reconnect"
            className="grow"
            onPress={() => onReconnect(linkStatus.boardId)}
          />
        )}
      </ActionBar>
    </>
  );
}
