import { screen } from "@testing-library/react-native";

import { UPLOAD_TIMEOUT_MS } from "@/constants/limits";

import { createTestCommunity, type TestCommunity } from "./createTestCommunity";
import { advanceTime, openApp, pressButtons, pressTwice } from "./screenActions";

let community: TestCommunity;

/** Opens Publish with a scanned pattern, and chooses its category. */
beforeEach(async () => {
  community = createTestCommunity();
  await community.storeSession(community.ada);
  const { id } = await community.repositories.patterns.create({
    name: "Scan",
    source: "scan",
    width: 5,
    height: 5,
    cells: new Uint16Array(25),
    sourceImage: new TextEncoder().encode("private photo"),
  });
  jest.spyOn(community.services, "createUploadFile");
  await openApp(`/publish?patternId=${id}`, community.services);
  await pressButtons("Pets");
});

test("a scanned pattern uploads a drawing, not the source photo", async () => {
  await pressButtons("Submit for review");

  expect(screen.getByText("Pending review")).toBeOnTheScreen();
  const { calls } = jest.mocked(community.services.createUploadFile).mock;
  expect(calls.map(([bytes]) => String.fromCharCode(...bytes.slice(1, 4)))).toEqual(["PNG"]);
});

test("a double tap on Submit uploads once", async () => {
  await pressTwice("Submit for review");

  expect(community.countRequests("POST /media")).toBe(1);
});

test("an upload that fails after the user has left shows a toast", async () => {
  community.backend.faults.set("POST /media", "timeout");

  await pressButtons("Submit for review", "Back", "Leave");
  await advanceTime(UPLOAD_TIMEOUT_MS - 1000);

  expect(screen.getByText(/^Your post wasn't submitted/)).toBeOnTheScreen();
});

test("a 401 keeps the form, and the post is submitted after signing in again", async () => {
  community.backend.state.memberIdsByToken.clear();

  await pressButtons("Submit for review", "Continue as Ada");
  await advanceTime();

  expect(screen.getByText("Pending review")).toBeOnTheScreen();
});
