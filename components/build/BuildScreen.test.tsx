import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { createBoardSimulator } from "@/dev/board/boardSimulator";
import { createRepositories } from "@/lib/storage/createRepositories";
import { createSolidGrid } from "@/test/buildStates";
import { createPattern } from "@/test/createPattern";
import { createTestServices } from "@/test/createTestServices";
import { renderApp } from "@/test/renderApp";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let isScreenAwake = false;

jest.mocked(useKeepAwake).mockImplementation(function useTrackedKeepAwake() {
  useEffect(() => {
    isScreenAwake = true;
    return () => void (isScreenAwake = false);
  }, []);
});

async function openBuild() {
  const simulator = createBoardSimulator();
  const services = createTestServices({ boardTransport: simulator.transport });
  const repositories = createRepositories(services);
  const pattern = await repositories.patterns.put(createPattern(createSolidGrid(5, 5)));
  await repositories.stockSettings.update((settings) => ({ ...settings, brand: "hama" }));
  await renderApp(`/pattern/${pattern.id}/build`, services);
  await screen.findByText("Ready to build");
  return { services, simulator };
}

async function pressButton(label: string, pressCount = 1) {
  for (let count = 0; count < pressCount; count++) {
    await fireEvent.press(await screen.findByLabelText(label));
  }
}

test("the screen stays awake only while a session runs", async () => {
  await openBuild();
  expect(isScreenAwake).toBe(false);

  await pressButton("Manual mode");
  expect(isScreenAwake).toBe(true);

  await pressButton("Next", 5);
  expect(isScreenAwake).toBe(false);
});

test("Manual mode never asks for Bluetooth", async () => {
  const { simulator } = await openBuild();
  await pressButton("Manual mode");
  expect(simulator.getSnapshot().accessRequestCount).toBe(0);
});

test("the scan stops when the screen closes", async () => {
  const { simulator } = await openBuild();
  const scanSpy = jest.spyOn(simulator.transport, "scan");
  await pressButton("Connect a board");
  await act(() => jest.advanceTimersByTimeAsync(100));
  const [, signal] = scanSpy.mock.calls[0];
  expect(signal.aborted).toBe(false);

  await screen.unmount();

  expect(signal.aborted).toBe(true);
});

test("the current color shows the chosen brand's code", async () => {
  await openBuild();
  await pressButton("Manual mode");
  expect(await screen.findByText(/^≈ Hama /)).toBeOnTheScreen();
});

test("screen readers hear each step", async () => {
  await openBuild();
  await pressButton("Manual mode");

  await pressButton("Next");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("A1. Row 2, 5 beads");
});

test("finishing a pattern leaves the stock unchanged", async () => {
  const { services } = await openBuild();
  const setItem = jest.spyOn(services.keyValueStore, "setItem");

  await pressButton("Manual mode");
  await pressButton("Next", 5);

  expect(screen.getByText("Finished!")).toBeOnTheScreen();
  expect(setItem.mock.calls.map(([key]) => key)).not.toContain("stock");
});
