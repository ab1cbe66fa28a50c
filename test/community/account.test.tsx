import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addPost } from "@/dev/memoryBackend/state";

import { createPattern } from "../createPattern";
import { renderApp } from "../renderApp";
import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import { advanceTime, pressButtons } from "./screenActions";

let community: TestCommunity;

beforeEach(async () => {
  community = createTestCommunity();
  await community.storeSession(community.ada);
});

async function openScreen(url: string) {
  await renderApp(url, community.services);
  await advanceTime();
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
    await act(() => router.push(`/post/${community.post.id}`));
    await advanceTime();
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

test("publishing a scanned pattern uploads a drawing, not the source photo", async () => {
  const sourceImage = new TextEncoder().encode("private photo");
  const { width, height, cells } = createPattern({ cells: new Uint16Array(25) });
  const newPattern = { name: "Scan", source: "scan", width, height, cells, sourceImage } as const;
  const { id } = await community.repositories.patterns.create(newPattern);
  const createUploadFile = jest.spyOn(community.services, "createUploadFile");
  await openScreen(`/publish?patternId=${id}`);

  await pressButtons("Pets", "Submit for review");

  expect(screen.getByText("Pending review")).toBeOnTheScreen();
  expect(createUploadFile).toHaveBeenCalledTimes(1);
  const [bytes] = createUploadFile.mock.calls[0];
  expect(String.fromCharCode(...bytes.slice(1, 4))).toBe("PNG");
});

test("a member's events carry no token", async () => {
  await openScreen("/me");

  const eventRequests = community.backend.requests.filter(({ route }) => route === "POST /events");

  expect(eventRequests).toEqual([{ route: "POST /events", token: undefined }]);
});
