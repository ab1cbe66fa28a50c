import { Skia } from "@shopify/react-native-skia";

import { MAX_PHOTO_EDGE } from "@/constants/limits";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";
import { imageFiles, liveNativeObjects } from "@/test/skiaImageManipulator";

import { loadPhotoRegion, openPhoto } from "./loadPhoto";
import { getWholeRegion, UnreadableImageError } from "./photo";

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

const URI = "file:///original";
const RED = [255, 0, 0, 255];

const temporaryFiles = { deleteTemporaryFile: (uri: string) => imageFiles.delete(uri) };

beforeEach(() => imageFiles.clear());

beforeAll(() => {
  jest
    .spyOn(Skia.Data, "fromURI")
    .mockImplementation(async (uri) => Skia.Data.fromBytes(imageFiles.get(uri)!));
});

/** Opens an image whose right half is red. */
function openHalfRedImage(width: number, height: number, leftColor: string) {
  const image = drawOffscreen({ width, height }, (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color("red"));
    canvas.clear(Skia.Color(leftColor));
    canvas.drawRect(Skia.XYWHRect(width / 2, 0, width / 2, height), paint);
  });
  imageFiles.set(URI, image.encodeToBytes());
  return openPhoto(URI, temporaryFiles);
}

test("a region is cropped, then scaled", async () => {
  const photo = await openHalfRedImage(40, 20, "blue");
  const crop = { left: 20, top: 0, width: 20, height: 10 };

  const image = await loadPhotoRegion(
    photo,
    { crop, outputSize: { width: 2, height: 1 } },
    "white",
    temporaryFiles,
  );

  expect([image.width, image.height, ...image.pixels]).toEqual([2, 1, ...RED, ...RED]);
});

test.each([
  ["white", [255, 255, 255, 255]],
  ["transparent", [0, 0, 0, 0]],
] as const)("a transparent pixel on a %s backdrop is %j", async (backdrop, expectedPixel) => {
  const photo = await openHalfRedImage(2, 1, "transparent");

  const { pixels } = await loadPhotoRegion(
    photo,
    getWholeRegion(photo, 100),
    backdrop,
    temporaryFiles,
  );

  expect([...pixels]).toEqual([...expectedPixel, ...RED]);
});

test("a large image keeps its transparency", async () => {
  const photo = await openHalfRedImage(2000, 1400, "transparent");

  const { pixels } = await loadPhotoRegion(
    photo,
    getWholeRegion(photo, 4096),
    "transparent",
    temporaryFiles,
  );

  expect(pixels[3]).toBe(0);
});

test("an oversized image is decoded within the limit", async () => {
  const photo = await openHalfRedImage(2 * MAX_PHOTO_EDGE, 20, "blue");

  expect(photo).toMatchObject({ width: MAX_PHOTO_EDGE, height: 10, isOpaque: true });
});

test("a file that is not an image is reported as such", async () => {
  imageFiles.set(URI, Uint8Array.of(1, 2, 3));

  await expect(openPhoto(URI, temporaryFiles)).rejects.toBeInstanceOf(UnreadableImageError);
});

test("every native bitmap is released", async () => {
  const photo = await openHalfRedImage(40, 20, "blue");
  await loadPhotoRegion(photo, getWholeRegion(photo, 10), "white", temporaryFiles);

  expect(liveNativeObjects.size).toBe(0);
});

test("only the original and the preview stay on disk", async () => {
  const photo = await openHalfRedImage(40, 20, "blue");
  await loadPhotoRegion(photo, getWholeRegion(photo, 10), "white", temporaryFiles);

  expect([...imageFiles.keys()]).toEqual([URI, photo.previewUri]);
});
