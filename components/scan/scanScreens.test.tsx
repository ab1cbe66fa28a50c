import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createRectangleCorners } from "@/lib/image/homography";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";
import type { RecentPhotos } from "@/lib/services/photoSource";
import { createRepositories } from "@/lib/storage/createRepositories";
import { createMatches, createScan, createScanDraft } from "@/test/createScanDraft";
import { createTestServices } from "@/test/createTestServices";
import { parseLetterGrid } from "@/test/letterGrid";
import { renderApp } from "@/test/renderApp";
import { imageFiles } from "@/test/skiaImageManipulator";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === "ExpoImageManipulator"
        ? jest.requireActual("@/test/skiaImageManipulator").skiaImageManipulator
        : expo.requireNativeModule(name),
  };
});

const BLANK_URI = "file:///blank";

const whiteJpeg = drawOffscreen({ width: 200, height: 200 }, (canvas) =>
  canvas.clear(Skia.Color("white")),
).encodeToBytes(ImageFormat.JPEG);

function createServices(photoSourceOverrides, overrides = {}) {
  const services = createTestServices(overrides);
  return { ...services, photoSource: { ...services.photoSource, ...photoSourceOverrides } };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

beforeAll(() => {
  imageFiles.set(BLANK_URI, whiteJpeg);
  jest
    .spyOn(Skia.Data, "fromURI")
    .mockImplementation(async (uri) => Skia.Data.fromBytes(imageFiles.get(uri)!));
});

/** Opens the crop screen on a blank photo. */
async function openCrop(overrides = {}) {
  const choosePhoto = async () => ({ status: "picked", uri: BLANK_URI });
  await renderApp("/scan", createServices({ choosePhoto }, overrides));
  await pressButton("Library");
  await fireEvent(await screen.findByTestId("corner-crop"), "layout", {
    nativeEvent: { layout: { width: 248, height: 248 } },
  });
}

test("recent photos appear only after the user asks for them", async () => {
  let recentPhotos: RecentPhotos = { access: "requestable", uris: [] };
  const services = createServices({
    listRecentPhotos: async () => recentPhotos,
    requestRecentPhotosAccess: async () => (recentPhotos = { access: "granted", uris: ["ph://1"] }),
  });
  await renderApp("/scan", services);

  await pressButton(/Show my recent photos/);

  expect(await screen.findByLabelText("Recent photo 1")).toBeOnTheScreen();
});

test("a refused camera links to Settings", async () => {
  const openSettings = jest.fn();
  const takePhoto = async () => ({ status: "denied" });
  await renderApp("/scan", createServices({ takePhoto }, { openSettings }));

  await pressButton("Camera");
  await pressButton("Settings");

  expect(openSettings).toHaveBeenCalled();
});

test("opening the camera stores the screen that asked", async () => {
  const takePhoto = jest.fn(async () => ({ status: "canceled" }));
  const services = createServices({ takePhoto });
  await renderApp("/convert", services);

  await pressButton("Camera");
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  expect(await createRepositories(services).pickerRoute.read()).toBe("/convert");
});

test.each([
  ["/scan", "Drag the corners to the corners of the grid."],
  ["/convert", "Crop close to the subject to keep more detail."],
] as const)(
  "a photo taken for %s before a kill opens there for cropping",
  async (route, expectedHint) => {
    const services = createServices({ recoverPickedPhoto: async () => BLANK_URI });
    await createRepositories(services).pickerRoute.update(() => route);

    await renderApp("/", services);

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  },
);

test("a screen reader can move a corner", async () => {
  await openCrop();
  await screen.findByText("Drag the corners to the corners of the grid.");

  await fireEvent(screen.getByLabelText("Top left corner"), "accessibilityAction", {
    nativeEvent: { actionName: "right" },
  });

  expect(await screen.findByText("Leave the row and column numbers outside.")).toBeOnTheScreen();
});

test("Cancel returns to the corners while a stage is still running", async () => {
  const backgroundRunner = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce(createRectangleCorners(200, 200));
  await openCrop({ backgroundRunner });
  await screen.findByText(/We found the grid/);
  await pressButton("Read pattern");
  await screen.findByText("15%");

  await pressButton("Cancel");

  expect(screen.getByLabelText("Top left corner")).toBeOnTheScreen();
});

test("confirming a resumed review's outlined cell leaves nothing to check", async () => {
  const services = createTestServices();
  const grid = parseLetterGrid(Array(5).fill("aabb."));
  const matches = { color: createMatches(grid, [7]) };
  const scan = createScan(grid, { sourceImage: whiteJpeg, matches });
  await createRepositories(services).scanDraft.write(createScanDraft({ scan }));
  await renderApp("/scan", services);

  await pressButton(/Finish your scan/);
  await pressButton("Next cell to check");
  await pressButton("Looks right");

  expect(await screen.findByText(/Nothing to check/)).toBeOnTheScreen();
});

test("a draft whose photo does not decode can be discarded", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const services = createTestServices();
  const { scanDraft } = createRepositories(services);
  const scan = createScan(undefined, { sourceImage: new Uint8Array(8) });
  await scanDraft.write(createScanDraft({ scan }));
  await renderApp("/scan", services);

  await pressButton(/Finish your scan/);
  await pressButton("Discard scan");
  await pressButton("Discard");
  await waitFor(() => expect(screen.queryByText("Couldn't open this scan")).toBeNull());

  expect(await scanDraft.read()).toBeNull();
});
