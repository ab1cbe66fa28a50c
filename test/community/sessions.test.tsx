import { screen } from "@testing-library/react-native";

import { addPost } from "@/dev/memoryBackend/state";

import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import {
  advanceTime,
  navigateTo,
  openApp,
  pressButtons,
  pressTwice,
  queryButton,
} from "./screenActions";

let community: TestCommunity;

beforeEach(() => {
  community = createTestCommunity();
});

describe("after Ada signs out and Ben signs in,", () => {
  beforeEach(() => community.storeSession(community.ada));

  async function switchToBen() {
    await navigateTo("/me");
    await pressButtons("Sign out", "Sign out of Peglight", "Continue as Ben");
  }

  test.each([
    ["/community", "GET /posts", "Ginger cat"],
    ["/account/saved", "GET /saves", "Ginger cat"],
    ["/account/following", "GET /follows", "Fox"],
    ["/account/blocked", "GET /blocks", "Ben"],
    ["/account/posts", "GET /account/posts", "Pending burger"],
  ] as const)("%s shows none of her data while %s fails", async (url, route, text) => {
    const { backend, ada, ben, fox, post } = community;
    ada.savedPostIds.add(post.id);
    ada.followedIds.add(fox.id);
    ada.blockedIds.add(ben.id);
    addPost(backend.state, ada, { title: "Pending burger", state: "pending" });
    await openApp(url, community.services);
    expect(screen.getByText(text)).toBeOnTheScreen();
    backend.faults.set(route, "unreachable");

    await switchToBen();
    await navigateTo(url);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText(text)).toBeNull();
  });

  test("her pending Save does not show", async () => {
    community.delayRequests("PUT /saves/:id");
    await openApp("/community", community.services);
    await pressButtons(/^Save Ginger cat/);

    await switchToBen();
    await navigateTo("/community");

    expect(queryButton(/^Save Ginger cat/)).toBeOnTheScreen();
  });

  test("her queued Unsave is not sent with his token", async () => {
    const { ben, post } = community;
    ben.savedPostIds.add(post.id);
    const releaseRequests = community.delayRequests("PUT /saves/:id");
    await openApp("/community", community.services);
    await pressButtons(/^Save Ginger cat/, /^Unsave Ginger cat/);

    await switchToBen();
    releaseRequests();
    await advanceTime();

    expect(ben.savedPostIds).toContain(post.id);
  });

  test("the late response to her Save shows him no error", async () => {
    const releaseRequests = community.delayRequests("PUT /saves/:id");
    await openApp("/community", community.services);
    await pressButtons(/^Save Ginger cat/);

    await switchToBen();
    releaseRequests();
    await advanceTime();

    expect(screen.queryByText(/^You were signed out/)).toBeNull();
  });
});

test("a guest's feed loses the artists whom the member blocks, even if it cannot refresh", async () => {
  community.ada.blockedIds.add(community.fox.id);
  await openApp("/community", community.services);
  community.backend.faults.set("GET /posts", "unreachable");

  await navigateTo("/me");
  await pressButtons("Continue as Ada");
  await navigateTo("/community");

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText("Ginger cat")).toBeNull();
});

test("a slow sign-in from Me closes a later sheet and completes its action", async () => {
  const releaseRequests = community.delayRequests("POST /auth/session");
  await openApp("/me", community.services);
  await pressButtons("Continue as Ada");
  await navigateTo(`/post/${community.post.id}`);
  await pressButtons(/^Save Ginger cat/);

  releaseRequests();
  await advanceTime(2000);

  expect(screen.queryByText("Sign in to save this")).toBeNull();
  expect(community.ada.savedPostIds).toContain(community.post.id);
});

test("a double tap on a provider's button signs in once", async () => {
  await openApp("/me", community.services);

  await pressTwice("Continue as Ada");

  expect(community.countRequests("POST /auth/session")).toBe(1);
});
