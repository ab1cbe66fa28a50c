import { act, fireEvent, screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/constants/limits";

import { createStock } from "../createStock";
import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import {
  advanceTime,
  findButton,
  navigateTo,
  openApp,
  pressButtons,
  pressTwice,
  queryButton,
} from "./screenActions";

const UNSAVED = "Save Ginger cat, 0 saves";
const SAVED = "Unsave Ginger cat, 1 save";

let community: TestCommunity;

beforeEach(() => {
  community = createTestCommunity();
});

async function openPost() {
  await openApp(`/post/${community.post.id}`, community.services);
}

describe("a guest", () => {
  test("who taps Save twice saves once after sign-in", async () => {
    await openPost();
    const saveButton = await findButton(UNSAVED);
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await pressButtons("Continue as Ada");

    expect(await findButton(SAVED)).toBeOnTheScreen();
    expect(community.countRequests("PUT /saves/:id")).toBe(1);
  });

  test("who dismisses the sheet drops the action", async () => {
    await openPost();

    await pressButtons(UNSAVED, "Close", "Follow Fox", "Continue as Ada");

    expect(await findButton("Unfollow Fox")).toBeOnTheScreen();
    expect(community.countRequests("PUT /saves/:id")).toBe(0);
  });

  test("who is banned is told so in the sheet", async () => {
    const data = { code: "account_banned", message: "" };
    community.backend.faults.set("POST /auth/session", { status: 403, data });
    await openPost();

    await pressButtons(UNSAVED, "Continue as Ada");

    expect(screen.getByText(/^This account was closed/)).toBeOnTheScreen();
  });

  test("can import again after deleting the copy", async () => {
    await openPost();
    await pressButtons("Import to my patterns", "Open my copy", "More", "Delete", "Delete pattern");

    await pressButtons("Import to my patterns");

    const { summaries } = await community.repositories.patterns.list();
    expect(summaries).toHaveLength(1);
  });

  test("imports a copy that remembers its post", async () => {
    await openPost();

    await pressButtons("Import to my patterns");

    const { patterns } = community.repositories;
    const [{ id }] = (await patterns.list()).summaries;
    expect(await patterns.read(id)).toMatchObject({
      name: "Ginger cat",
      source: "imported",
      remotePostId: community.post.id,
    });
  });

  test.each([
    [25, "You have every bead"],
    [24, "You're short of 1 of 1 color"],
  ])("with %i of 25 beads reads: %s", async (quantity, expectedText) => {
    await community.services.keyValueStore.setItem(
      "stock",
      JSON.stringify({ formatVersion: 1, data: createStock({ A1: quantity }) }),
    );

    await openPost();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("sees an error for a pattern with an unknown code", async () => {
    community.post.patternData!.codes[0] = "Z99";

    await openPost();

    expect(screen.getByText("Couldn't load this post")).toBeOnTheScreen();
  });
});

describe("a member's", () => {
  beforeEach(() => community.storeSession(community.ada));

  test("Save shows before the server answers", async () => {
    community.delayRequests("PUT /saves/:id");
    await openPost();

    await pressButtons(UNSAVED);

    expect(queryButton(SAVED)).toBeOnTheScreen();
  });

  test("Save and Unsave that both time out leave the post unsaved", async () => {
    await openPost();
    community.backend.faults.set("*", "timeout");

    await pressButtons(UNSAVED, SAVED);
    await advanceTime(2 * REQUEST_TIMEOUT_MS);

    expect(queryButton(UNSAVED)).toBeOnTheScreen();
  });

  test("Follow rolls back when it fails", async () => {
    community.backend.faults.set("PUT /follows/:id", { status: 500, data: "" });
    await openPost();

    await pressButtons("Follow Fox");

    expect(queryButton("Follow Fox")).toBeOnTheScreen();
    expect(screen.getByText("0 followers")).toBeOnTheScreen();
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test("Save that gets a 401 completes after signing in again", async () => {
    await openPost();
    community.backend.state.memberIdsByToken.clear();

    await pressButtons(UNSAVED, "Continue as Ada");

    expect(await findButton(SAVED)).toBeOnTheScreen();
    expect(community.ada.savedPostIds).toEqual(new Set([community.post.id]));
  });

  test("offline Report is refused and not queued", async () => {
    await openPost();
    await act(() => community.setOnline(false));

    await pressButtons("More", "Report post");
    await act(() => community.setOnline(true));
    await advanceTime();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(queryButton("Send report")).toBeNull();
  });

  test("repeated report says that it is already filed", async () => {
    await openPost();
    await pressButtons("More", "Report post", "Spam", "Send report");

    await pressButtons("More", "Report post", "Other", "Send report");

    expect(screen.getByText(/^You've already reported this/)).toBeOnTheScreen();
  });

  test("double tap on Send report files one report", async () => {
    await openPost();
    await pressButtons("More", "Report post", "Spam");

    await pressTwice("Send report");

    expect(community.countRequests("POST /reports")).toBe(1);
  });

  test("report that fails after its sheet was closed shows a toast", async () => {
    community.backend.faults.set("POST /reports", "timeout");
    await openPost();

    await pressButtons("More", "Report post", "Spam", "Send report", "Close");
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/^Your report wasn't sent/)).toBeOnTheScreen();
  });

  test("Block closes every screen of that artist", async () => {
    await openApp("/account/saved", community.services);
    await navigateTo(`/post/${community.post.id}`);

    await pressButtons("Profile of Fox", "More", "Block artist", "Block");

    expect(screen.getByRole("heading", { name: "Saved" })).toBeOnTheScreen();
  });

  test("Block that finishes late leaves a later screen open", async () => {
    const releaseRequests = community.delayRequests("PUT /blocks/:id");
    await openPost();
    await pressButtons("More", "Block artist", "Block", "Close", "Back");
    await navigateTo("/account/saved");

    releaseRequests();
    await advanceTime();

    expect(screen.getByRole("heading", { name: "Saved" })).toBeOnTheScreen();
  });

  test("note of 301 characters is refused", async () => {
    await openPost();
    await pressButtons("More", "Report post", "Spam");

    await fireEvent.changeText(screen.getByLabelText("Note (optional)"), "a".repeat(301));
    await pressButtons("Send report");

    expect(screen.getByText("Use at most 300 characters.")).toBeOnTheScreen();
    expect(community.backend.state.reports).toEqual([]);
  });

  test("report from a profile names the artist", async () => {
    await openApp(`/artist/${community.fox.id}`, community.services);

    await pressButtons("More", "Report artist", "Offensive", "Send report");

    expect(community.backend.state.reports).toMatchObject([
      { reportedUserId: community.fox.id, reason: "offensive" },
    ]);
  });
});
