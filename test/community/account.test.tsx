import { act, fireEvent, screen } from "@testing-library/react-native";

import { addPost } from "@/dev/memoryBackend/state";

import { createPattern } from "../createPattern";
import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import { navigateTo, openApp, pressButtons, pressTwice } from "./screenActions";

let community: TestCommunity;

beforeEach(async () => {
  community = createTestCommunity();
  await community.storeSession(community.ada);
});

async function openScreen(url: string) {
  await openApp(url, community.services);
}

test("Sign out revokes the token and removes it from the phone", async () => {
  await openScreen("/me");

  await pressButtons("Sign out", "Sign out of Peglight");

  expect(community.backend.state.memberIdsByToken.size).toBe(0);
  expect(await community.repositories.session.read()).toBeNull();
});

test("Sign out works while the server is unreachable", async () => {
  community.backend.faults.set("*", "unreachable");
  await openScreen("/me");

  await pressButtons("Sign out", "Sign out of Peglight");

  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

test("Delete account removes the member and keeps the local patterns", async () => {
  const pattern = createPattern();
  await community.repositories.patterns.put(pattern);
  await openScreen("/me");

  await pressButtons("Delete account", "Delete my account");

  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
  expect(community.backend.state.members).not.toContain(community.ada);
  expect(await community.repositories.patterns.read(pattern.id)).toEqual(pattern);
});

test("Delete account signs out even if the keychain then fails", async () => {
  jest.spyOn(community.services.tokenStore, "removeItem").mockRejectedValue(new Error("locked"));
  await openScreen("/me");

  await pressButtons("Delete account", "Delete my account");

  expect(screen.getByText("Your account was deleted")).toBeOnTheScreen();
  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

test("a double tap on the profile's Save sends one change", async () => {
  await openScreen("/account/profile");
  await fireEvent.changeText(screen.getByLabelText("Name"), "Robin");

  await pressTwice("Save");

  expect(community.countRequests("PATCH /account")).toBe(1);
});

test("Unblock empties the list of blocked users", async () => {
  community.ada.blockedIds.add(community.fox.id);
  await openScreen("/account/blocked");

  await pressButtons("Unblock Fox");

  expect(screen.getByText("No one is blocked")).toBeOnTheScreen();
});

describe("My posts", () => {
  test("shows a decision without a request", async () => {
    const { backend, ada } = community;
    const { id } = addPost(backend.state, ada, { title: "Burger", state: "pending" });
    await openScreen("/account/posts");
    backend.faults.set("*", "timeout");

    await act(() => backend.decidePost({ postId: id, state: "rejected", rejectReason: "Blurry." }));

    expect(await screen.findByText("Rejected")).toBeOnTheScreen();
    expect(screen.getByText("Blurry.")).toBeOnTheScreen();
  });

  test("holds a socket only while it is on screen", async () => {
    const { subscriptions } = community.backend;
    await openScreen("/me");
    const socketCounts = [subscriptions.size];

    await pressButtons("My posts");
    socketCounts.push(subscriptions.size);
    await navigateTo(`/post/${community.post.id}`);
    socketCounts.push(subscriptions.size);

    expect(socketCounts).toEqual([0, 1, 0]);
  });
});

test("the Usage statistics switch stops the events", async () => {
  await openScreen("/me");

  await fireEvent.press(screen.getByRole("switch", { name: "Usage statistics" }));
  await pressButtons("Saved");

  expect(community.backend.state.events.map(({ name }) => name)).toEqual(["viewed_me"]);
});

test("a member's events carry no token", async () => {
  await openScreen("/me");

  const eventRequests = community.backend.requests.filter(({ route }) => route === "POST /events");

  expect(eventRequests).toEqual([{ route: "POST /events", token: undefined }]);
});
