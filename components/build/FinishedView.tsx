import { useRouter } from "expo-router";
import { useEffect, useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { SubtractRow } from "@/components/count/SubtractRow";
import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { getProgress } from "@/lib/build/buildState";
import { formatCount } from "@/lib/formatting";
import { playHaptic } from "@/lib/haptics";
import { countBeads } from "@/lib/pattern/countBeads";
import type { Pattern } from "@/lib/pattern/pattern";

import { ActionBar } from "./ActionBar";
import type { BuildViewProps } from "./buildViewProps";

export function FinishedView({
  pattern,
  state,
  dispatch,
  openSheet,
}: BuildViewProps & { pattern: Pattern }): ReactNode {
  const router = useRouter();
  const { height: windowHeight } = useWindowDimensions();
  const beadCounts = useMemo(() => countBeads(pattern.cells), [pattern.cells]);
  const hasJustFinished = state.status === "active";
  useEffect(() => {
    if (hasJustFinished) playHaptic("success");
  }, [hasJustFinished]);

  return (
    <>
      <ScrollBody>
        <View
          className="max-w-full self-center rounded-[22px] border-2 border-accent p-1.5"
          style={{ width: windowHeight * 0.32 }}
        >
          <PatternThumbnail pattern={pattern} className="rounded-card" />
        </View>
        <View>
          <Text role="heading" variant="display" className="text-center">
            Finished!
          </Text>
          <Text color="muted" className="text-center">
            {formatCount(getProgress(state).totalCount, "bead")} placed. Time for the iron.
          </Text>
        </View>
        <ListGroup>
          <SubtractRow
            patternId={pattern.id}
            beadCounts={beadCounts}
            hint="Take out the beads you used"
          />
          <ListRow
            icon="undo"
            title="Undo the last step"
            trailing={null}
            onPress={() => dispatch({ type: "back" })}
          />
          <ListRow
            icon="rotate"
            title="Build it again"
            trailing={null}
            onPress={() => openSheet("startOver")}
          />
        </ListGroup>
      </ScrollBody>
      <ActionBar isStacked>
        <Button
          label="Post a photo"
          icon="camera"
          onPress={() => router.navigate(`/publish?kind=finished&patternId=${pattern.id}`)}
        />
      </ActionBar>
    </>
  );
}
