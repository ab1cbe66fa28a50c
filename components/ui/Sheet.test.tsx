import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { Platform, Text } from "react-native";
import { LegacyFlatList, LegacyScrollView } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";

import { MenuSheet } from "./MenuSheet";
import { Sheet } from "./Sheet";
import { SheetList } from "./SheetList";

// Gesture Handler's own mock replaces these with React Native's, which hides the difference.
jest.mock("react-native-gesture-handler", () =>
  Object.create(jest.requireActual("react-native-gesture-handler"), {
    LegacyFlatList: { value: jest.fn(() => null) },
    LegacyScrollView: { value: jest.fn(({ children }) => children) },
  }),
);

const PAN_GESTURE_REF = { current: expect.objectContaining({ handlerName: "PanGestureHandler" }) };

function Menu({ onChoose }) {
  const [isOpen, setIsOpen] = useState(true);
  const items = [{ title: "Share", onPress: onChoose }];
  return isOpen && <MenuSheet title="Menu" items={items} onClose={() => setIsOpen(false)} />;
}

function createSheet(title: string) {
  return (
    <Sheet key={title} title={title} onClose={jest.fn()}>
      <Text>Body</Text>
    </Sheet>
  );
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("the body scrolls simultaneously with the sheet's pan gesture", async () => {
  await render(createSheet("Colors"));
  await screen.findByText("Colors");

  const [props] = jest.mocked(LegacyScrollView).mock.lastCall!;

  expect(props.simultaneousHandlers).toEqual([PAN_GESTURE_REF]);
});

test("a list scrolls simultaneously with the sheet's pan gesture", async () => {
  await render(
    <Sheet title="Colors" isScrollable={false} onClose={jest.fn()}>
      <SheetList data={[]} renderItem={() => null} />
    </Sheet>,
  );
  await screen.findByText("Colors");

  const [props] = jest.mocked(LegacyFlatList).mock.lastCall!;

  expect(props.simultaneousHandlers).toEqual([PAN_GESTURE_REF]);
});

test("the content ends above the keyboard", async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector!({ isVisible: true, height: 300 } as never));

  await render(createSheet("Rename"));

  expect(await screen.findByTestId("sheet-bottom-inset")).toHaveStyle({ height: 300 });
});

test("a menu's action runs only after its modal has been unmounted", async () => {
  const onChoose = jest.fn(() => screen.queryByText("Menu"));
  await render(<Menu onChoose={onChoose} />);

  await userEvent.press(await screen.findByText("Share"));
  await advanceTime(1000);
  await advanceTime(1000);

  expect(onChoose).toHaveLastReturnedWith(null);
});

test("a sheet that replaces another is presented at once, except on iOS", async () => {
  await render(createSheet("First"));
  await screen.findByText("First");

  await screen.rerender(createSheet("Second"));

  expect(screen.queryByText("Second") !== null).toBe(Platform.OS !== "ios");
});

test("a sheet that replaces another is presented after the dismissal", async () => {
  await render(createSheet("First"));
  await screen.findByText("First");

  await screen.rerender(createSheet("Second"));
  await advanceTime(100);

  expect(screen.getByText("Second")).toBeOnTheScreen();
});
