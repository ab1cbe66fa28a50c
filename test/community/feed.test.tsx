import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { REQUEST_TIMEOUT_MS } from "@/constants/limits";
import { PAGE_SIZE } from "@/dev/memoryBackend/routes";
import { addPost } from "@/dev/memoryBackend/state";

import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import { advanceTime, openApp, pressButtons, pullToRefresh, queryButton } from "./screenActions";

const OFFLINE_BANNER = "You're offline. Showing what you last saw.";

let community: TestCommunity;

beforeEach(() => {
  community = createTestCommunity();
});

async function openFeed() {
  await openApp("/community", community.services);
}

async function restartApp() {
  await screen.unmount();
  await openFeed();
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([type, listener]) => type === "change" && listener(state)));
  await advanceTime();
}

function queryImages() {
  return screen.container.queryAll((node) => node.props.recyclingKey !== undefined);
}

describe("filters", () => {
  beforeEach(() => {
    const { backend, ben } = community;
    addPost(backend.state, ben, { title: "Burger", category: "food" });
    addPost(backend.state, ben, { title: "Coaster", kind: "finished", category: null });
  });

  function getTitles() {
    return ["Ginger cat", "Burger", "Coaster"].filter((title) => screen.queryByText(title));
  }

  test("a category chip shows that category's patterns", async () => {
    await openFeed();
    await pressButtons("Food");
    expect(getTitles()).toEqual(["Burger"]);
  });

  test("Finished ignores the category chosen under Patterns", async () => {
    await openFeed();
    await pressButtons("Pets");
    await fireEvent.press(screen.getByRole("radio", { name: "Finished" }));
    await advanceTime();
    expect(getTitles()).toEqual(["Coaster"]);
  });

  test("search sends the typed text", async () => {
    await openFeed();
    await pressButtons("Search");
    await fireEvent.changeText(screen.getByLabelText("Search by title"), " ginger ");
    await advanceTime();
    expect(getTitles()).toEqual(["Ginger cat"]);
  });

  test("Following applies once a guest has signed in", async () => {
    community.ada.followedIds.add(community.fox.id);
    await openFeed();
    await pressButtons("Following", "Continue as Ada");
    await advanceTime();
    expect(getTitles()).toEqual(["Ginger cat"]);
  });
});

describe("stored pages", () => {
  test.each([
    ["an unreachable server", "unreachable", OFFLINE_BANNER],
    ["a server error", { status: 502, data: "<html>" }, /^Couldn't refresh/],
    ["a malformed response", { status: 200, data: "<html>" }, /^Couldn't refresh/],
  ] as const)("are shown with a banner after a restart with %s", async (_cause, fault, banner) => {
    await openFeed();
    community.backend.faults.set("*", fault);

    await restartApp();

    expect(screen.getByText("Ginger cat")).toBeOnTheScreen();
    expect(screen.getByText(banner)).toBeOnTheScreen();
  });

  test("get the banner only when the request passes the timeout", async () => {
    await openFeed();
    community.backend.faults.set("*", "timeout");
    await restartApp();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test("lose a blocked artist's posts", async () => {
    addPost(community.backend.state, community.ben, { title: "Burger" });
    await community.storeSession(community.ada);
    await openFeed();
    community.backend.faults.set("GET /posts", "unreachable");
    await pressButtons("Ginger cat, by Fox", "More", "Block artist", "Block");
    expect(screen.queryByText("Ginger cat")).toBeNull();

    await restartApp();

    expect(screen.getByText("Burger")).toBeOnTheScreen();
    expect(screen.queryByText("Ginger cat")).toBeNull();
  });
});

test("the feed refetches when the connection returns", async () => {
  community.backend.faults.set("*", "unreachable");
  await openFeed();
  await act(() => community.setOnline(false));

  community.backend.faults.clear();
  await act(() => community.setOnline(true));

  expect(await screen.findByText("Ginger cat")).toBeOnTheScreen();
});

test("the feed refetches when the app returns after ten minutes", async () => {
  await openFeed();
  await setAppState("background");
  addPost(community.backend.state, community.ben, { title: "Burger" });
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await setAppState("active");

  expect(screen.getByText("Burger")).toBeOnTheScreen();
});

describe("pull to refresh", () => {
  async function loadTwoPages() {
    for (let index = 0; index < PAGE_SIZE; index++) {
      addPost(community.backend.state, community.ben, { title: "Filler" });
    }
    await openFeed();
    await pressButtons("Load more");
  }

  test("shows a new post", async () => {
    await openFeed();
    addPost(community.backend.state, community.ben, { title: "Burger" });

    await pullToRefresh();

    expect(screen.getByText("Burger")).toBeOnTheScreen();
  });

  test("requests only the first page", async () => {
    await loadTwoPages();
    community.backend.requests.length = 0;

    await pullToRefresh();

    expect(community.countRequests("GET /posts")).toBe(1);
  });

  test("keeps the loaded pages if it fails", async () => {
    await loadTwoPages();
    community.backend.faults.set("*", "unreachable");

    await pullToRefresh();

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(queryButton("Load more")).toBeNull();
  });

  test("requests a failed picture again", async () => {
    await openFeed();
    await fireEvent(queryImages()[0], "error", { nativeEvent: { error: "timeout" } });
    expect(queryImages()).toHaveLength(0);

    await pullToRefresh();

    expect(queryImages()).toHaveLength(1);
  });
});
