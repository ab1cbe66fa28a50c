import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { REQUEST_TIMEOUT_MS } from "@/constants/limits";
import { addPost } from "@/dev/memoryBackend/state";

import { renderApp } from "../renderApp";
import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import { advanceTime, findButton, pressButtons, queryButton } from "./screenActions";

const OFFLINE_BANNER = "You're offline. Showing what you last saw.";

let community: TestCommunity;

beforeEach(() => {
  community = createTestCommunity();
});

async function openFeed() {
  await renderApp("/community", community.services);
  await advanceTime();
}

async function restartApp() {
  await screen.unmount();
  await openFeed();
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

  test("are gone after sign-out, with the member's saves", async () => {
    community.ada.savedPostIds.add(community.post.id);
    await community.storeSession(community.ada);
    await openFeed();
    expect(await findButton(/^Unsave Ginger cat/)).toBeOnTheScreen();
    community.backend.faults.set("GET /posts", "unreachable");

    await act(() => router.navigate("/me"));
    await pressButtons("Sign out", "Sign out of Peglight", "Continue as Ben");
    await act(() => router.navigate("/community"));
    await advanceTime();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(queryButton(/Ginger cat/)).toBeNull();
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

test("pull to refresh shows a new post", async () => {
  await openFeed();
  addPost(community.backend.state, community.ben, { title: "Burger" });

  const [list] = screen.container.queryAll((node) => node.props.refreshControl !== undefined);
  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByText("Burger")).toBeOnTheScreen();
});
