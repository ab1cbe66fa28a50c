import { randomUUID } from "node:crypto";

import { ImageFormat, Skia, type SkImage, type SkRect } from "@shopify/react-native-skia";

import { drawOffscreen } from "@/lib/rendering/drawOffscreen";

/** Image files by URI. Tests add the originals, and the manipulator adds what it saves. */
export const imageFiles = new Map<string, Uint8Array>();

/** The contexts and images that have not been released. */
export const liveNativeObjects = new Set<object>();

function trackObject<Fields extends object>(fields: Fields) {
  const nativeObject = { ...fields, release: () => void liveNativeObjects.delete(nativeObject) };
  liveNativeObjects.add(nativeObject);
  return nativeObject;
}

function copyRect(image: SkImage, source: SkRect, size: { width: number; height: number }) {
  const target = Skia.XYWHRect(0, 0, size.width, size.height);
  return drawOffscreen(size, (canvas) => canvas.drawImageRect(image, source, target, Skia.Paint()));
}

function resizeImage(image: SkImage, size) {
  return copyRect(image, Skia.XYWHRect(0, 0, image.width(), image.height()), size);
}

function decodeFile(uri: string, { maxWidth, maxHeight }) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageFiles.get(uri)!));
  if (!image) throw new Error(`could not load the image at uri "${uri}"`);
  const scale = Math.min(1, maxWidth / image.width(), maxHeight / image.height());
  const [width, height] = [image.width(), image.height()].map((side) => Math.round(side * scale));
  return resizeImage(image, { width, height });
}

function createImageRef(image: SkImage) {
  return trackObject({
    image,
    width: image.width(),
    height: image.height(),
    async saveAsync({ format }) {
      const uri = `file:///cache/${randomUUID()}.${format}`;
      imageFiles.set(
        uri,
        image.encodeToBytes(format === "png" ? ImageFormat.PNG : ImageFormat.JPEG),
      );
      return { uri };
    },
  });
}

/** A stand-in for the native module of expo-image-manipulator. */
export const skiaImageManipulator = {
  manipulate(source, bounds) {
    const steps: ((image: SkImage) => SkImage)[] = [];
    const context = trackObject({
      crop({ originX, originY, ...size }) {
        const rect = Skia.XYWHRect(originX, originY, size.width, size.height);
        steps.push((image) => copyRect(image, rect, rect));
        return context;
      },
      resize(size) {
        steps.push((image) => resizeImage(image, size));
        return context;
      },
      async renderAsync() {
        const original = typeof source === "string" ? decodeFile(source, bounds) : source.image;
        return createImageRef(steps.reduce((image, step) => step(image), original));
      },
    });
    return context;
  },
};
