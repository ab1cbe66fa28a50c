import { useEffect, useRef, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { BeadPicture } from "@/components/ui/BeadPicture";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesProvider";
import { useBoardScan } from "@/hooks/build/useBoardScan";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { NearbyBoard } from "@/lib/build/board/boardTransport";
import type { BuildController, BuildSnapshot } from "@/lib/build/buildController";

import { BOARD_PROBLEMS } from "./describeBuild";
import { SignalStrength } from "./SignalStrength";

type BoardScanSheetProps = {
  snapshot: BuildSnapshot;
  controller: BuildController;
  onClose: () => void;
};

const NO_BOARD_PROBLEM = { ...BOARD_PROBLEMS.connection_failed, title: "No board found" };

export function BoardScanSheet({ snapshot, controller, onClose }: BoardScanSheetProps): ReactNode {
  const { openSettings } = useServices();
  const sheetRef = useRef<SheetHandle>(null);
  const { linkStatus, state } = snapshot;
  const scan = useBoardScan(linkStatus === null);

  const isConnected = linkStatus?.type === "connected";
  useEffect(() => {
    if (isConnected) void sheetRef.current?.close();
  }, [isConnected]);

  const reason = linkStatus?.type === "failed" ? linkStatus.reason : scan.errorReason;
  const hasFoundNothing = !scan.isScanning && scan.boards.length === 0;
  const problem = reason ? BOARD_PROBLEMS[reason] : hasFoundNothing && NO_BOARD_PROBLEM;
  useAnnouncement(problem ? problem.title : undefined);

  function renderBoard({ id, name, rssi }: NearbyBoard): ReactNode {
    const isConnecting = linkStatus?.boardId === id;
    const hint = id === state.session.boardId ? "Used last time" : "Tap to connect";
    return (
      <ListRow
        key={id}
        icon="bluetooth"
        title={name ?? "Bead board"}
        subtitle={isConnecting ? "Connecting…" : hint}
        trailing={
          isConnecting ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            rssi !== null && <SignalStrength rssi={rssi} />
          )
        }
        onPress={linkStatus ? undefined : () => controller.connect(id)}
      />
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Connect a board"
      onClose={() => {
        // Closing the sheet cancels an attempt that has not started a session.
        const { status } = controller.getSnapshot().state;
        if (status === "idle" || status === "connecting") controller.disconnect();
        onClose();
      }}
    >
      {problem ? (
        <View role="alert" className="items-center gap-1.5">
          <BeadPicture name={reason ? "warning" : "magnifier"} size={72} />
          <Text variant="headline" className="mt-2 text-center">
            {problem.title}
          </Text>
          <Text color="muted" className="text-center">
            {problem.message}
          </Text>
        </View>
      ) : (
        scan.boards.length > 0 && <ListGroup>{scan.boards.map(renderBoard)}</ListGroup>
      )}
      {scan.isScanning && (
        <View className="min-h-11 flex-row items-center justify-center gap-2.5">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="muted" className="shrink">
            Looking for boards nearby…
          </Text>
        </View>
      )}
      <View className="gap-2.5">
        {reason === "permission_denied" && <Button label="Open Settings" onPress={openSettings} />}
        {(problem || (!scan.isScanning && !linkStatus)) && reason !== "bluetooth_unsupported" && (
          <Button
            label="Search again"
            variant={problem && reason !== "permission_denied" ? "primary" : "secondary"}
            onPress={() => {
              controller.disconnect();
              scan.restart();
            }}
          />
        )}
        <Button
          label="Use Manual mode"
          variant="secondary"
          onPress={async () => {
            await sheetRef.current?.close();
            controller.dispatch({ type: "startManual" });
          }}
        />
      </View>
    </Sheet>
  );
}
