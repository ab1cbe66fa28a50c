import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";

import type { Services } from "@/lib/services/types";

import { renderApp } from "../renderApp";

// The system's tab bar would render all four tabs in every test.
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));

/** Longer than a sheet's animation and the search delay, and shorter than a toast. */
const SETTLE_MS = 1000;

export async function advanceTime(durationMs = SETTLE_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    await act(async () => jest.advanceTimersByTime(250));
  }
}

export async function openApp(url: string, services: Services) {
  await renderApp(url, services);
  await advanceTime();
}

export async function navigateTo(url: Href) {
  await act(() => router.navigate(url));
  await advanceTime();
}

/** On Android an icon is a private-use character, which the query counts as part of a name. */
const ICON_PATTERN = "[\\uE000-\\uF8FF\\s]*";

function matchName(name: string | RegExp) {
  return typeof name === "string" ? new RegExp(`^${ICON_PATTERN}${name}${ICON_PATTERN}$`) : name;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name: matchName(name) });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name: matchName(name) });
}

/** Presses each button in turn, and lets requests and sheets finish after each. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEvent.press(await findButton(name));
    await advanceTime();
  }
}

/** Both presses arrive before the next render. */
export async function pressTwice(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await advanceTime();
}

export async function pullToRefresh() {
  const [list] = screen.container.queryAll((node) => node.props.refreshControl !== undefined);
  await act(async () => void list.props.refreshControl.props.onRefresh());
  await advanceTime();
}
