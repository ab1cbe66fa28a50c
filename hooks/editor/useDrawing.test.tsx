import { act, renderHook } from "@testing-library/react-native";
import { useSyncExternalStore } from "react";

import { createEditorSession } from "@/lib/editor/editorSession";
import { createPattern } from "@/test/createPattern";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { useDrawing } from "./useDrawing";
import { useToolSettings } from "./useToolSettings";

async function renderPencil() {
  const pattern = createPattern(parseLetterGrid(["a...."]));
  const session = createEditorSession(pattern, async () => pattern);
  const shownRows = [];
  const canvasRef = { current: { showDraft: (grid) => shownRows.push(...formatLetterGrid(grid)) } };
  const onRender = jest.fn();
  const { result } = await renderHook(() => {
    onRender();
    useSyncExternalStore(session.subscribe, session.getState);
    const settings = useToolSettings([{ colorIndex: 0, count: 1 }]);
    return { ...useDrawing(session, settings, canvasRef), ...settings };
  });
  const selectTool = (tool) => act(() => result.current.selectTool(tool));
  await selectTool("pencil");
  const sendEvent = (event) => act(() => result.current.onStroke(event));
  const moveFinger = (fromColumn, toColumn) =>
    sendEvent({
      type: "strokeMove",
      from: { column: fromColumn, row: 0 },
      to: { column: toColumn, row: 0 },
    });
  return { session, shownRows, onRender, selectTool, sendEvent, moveFinger };
}

test("each step of a stroke reaches the canvas without a React render", async () => {
  const { shownRows, onRender, moveFinger } = await renderPencil();
  onRender.mockClear();

  await moveFinger(1, 2);
  await moveFinger(2, 3);

  expect(shownRows).toEqual(["aaa..", "aaaa."]);
  expect(onRender).not.toHaveBeenCalled();
});

test("a canceled stroke is removed from the canvas", async () => {
  const { shownRows, sendEvent, moveFinger } = await renderPencil();

  await moveFinger(1, 2);
  await sendEvent({ type: "strokeCancel" });

  expect(shownRows.at(-1)).toBe("a....");
});

test("a stroke does not bring back an edit that was undone while it was drawn", async () => {
  const { session, sendEvent, moveFinger } = await renderPencil();
  await act(() => session.commitCells(parseLetterGrid(["a...b"]).cells));

  await moveFinger(1, 2);
  await act(() => session.stepHistory("undo"));
  await sendEvent({ type: "strokeEnd" });

  expect(formatLetterGrid(session.getState().document)).toEqual(["a...."]);
});

test("a stroke ends with its own brush if the tool changes while it is drawn", async () => {
  const { session, selectTool, sendEvent, moveFinger } = await renderPencil();
  await selectTool("eraser");

  await moveFinger(0, 1);
  await selectTool("fill");
  await moveFinger(1, 2);
  await sendEvent({ type: "strokeEnd" });

  expect(formatLetterGrid(session.getState().document)).toEqual(["....."]);
});
