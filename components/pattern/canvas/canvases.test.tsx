import { fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PALETTE } from "@/lib/palette/palette";

import { ChartCanvas } from "./ChartCanvas";
import { LedCanvas } from "./LedCanvas";
import { PatternPreview } from "./PatternPreview";

/** Each Skia node is one command that the native view replays on every frame. */
async function listSkiaNodes(PatternCanvas, side) {
  const cells = Uint16Array.from({ length: side * side }, (_, index) => index % PALETTE.length);
  const everyCell = [...cells.keys()];
  await render(
    <GestureHandlerRootView>
      <PatternCanvas
        accessibilityLabel="Pattern"
        grid={{ width: side, height: side, cells }}
        outlinedCells={everyCell}
        stepCells={Uint16Array.from(everyCell)}
        guides="row"
        placedFlags={new Uint8Array(cells.length)}
      />
    </GestureHandlerRootView>,
  );
  const view = screen.getByLabelText("Pattern");
  await fireEvent(view, "layout", { nativeEvent: { layout: { width: 390, height: 500 } } });
  return view.queryAll(({ type }) => type.startsWith("sk")).map(({ type }) => type);
}

test.each(Object.entries({ PatternPreview, ChartCanvas, LedCanvas }))(
  "%s records the same Skia commands at 200 × 200 as at 5 × 5",
  async (_name, PatternCanvas) => {
    const smallNodes = await listSkiaNodes(PatternCanvas, 5);
    const largeNodes = await listSkiaNodes(PatternCanvas, 200);

    expect(smallNodes).toContain("skFill");
    expect(largeNodes).toEqual(smallNodes);
  },
);
