import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import { MAX_PHOTO_EDGE } from "@/constants/limits";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { PhotoSource } from "@/lib/services/photoSource";

import {
  limitSize,
  UnreadableImageError,
  type Photo,
  type PhotoRegion,
  type PixelSize,
} from "./photo";
import { decodeImageFile, type Backdrop } from "./skiaPixels";

type TemporaryFiles = Pick<PhotoSource, "deleteTemporaryFile">;

const DECODE_BOUNDS = { maxWidth: MAX_PHOTO_EDGE, maxHeight: MAX_PHOTO_EDGE };

/** Long edges in pixels: of `previewUri`, and of the copy that is checked for transparency. */
const PREVIEW_EDGE = 2048;
const OPACITY_PROBE_EDGE = 256;

/** PNG is exact but slow to encode, so a larger opaque image goes through full-quality JPEG. */
const MAX_LOSSLESS_PIXEL_COUNT = 2_500_000;

function chooseFormat({ width, height }: PixelSize, isOpaque: boolean): SaveFormat {
  return isOpaque && width * height > MAX_LOSSLESS_PIXEL_COUNT ? SaveFormat.JPEG : SaveFormat.PNG;
}

/** Native bitmaps are released at once: the garbage collector is too slow for their size. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function writeCacheFile(
  context: ImageManipulatorContext,
  format: SaveFormat,
): Promise<string> {
  const image = await renderImage(context);
  try {
    return (await image.saveAsync({ format, compress: 1 })).uri;
  } finally {
    image.release();
  }
}

/** The manipulator gives its pixels only as a file, which can take 10 MB of the cache. */
async function readPixels(
  context: ImageManipulatorContext,
  format: SaveFormat,
  backdrop: Backdrop,
  { deleteTemporaryFile }: TemporaryFiles,
): Promise<RgbaImage> {
  const uri = await writeCacheFile(context, format);
  try {
    return await decodeImageFile(uri, backdrop);
  } finally {
    deleteTemporaryFile(uri);
  }
}

async function checkOpacity(image: ImageRef, temporaryFiles: TemporaryFiles): Promise<boolean> {
  const probe = ImageManipulator.manipulate(image).resize(limitSize(image, OPACITY_PROBE_EDGE));
  const { pixels } = await readPixels(probe, SaveFormat.PNG, "transparent", temporaryFiles);
  for (let alphaIndex = 3; alphaIndex < pixels.length; alphaIndex += 4) {
    if (pixels[alphaIndex] < 255) return false;
  }
  return true;
}

/**
 * Opens any format that the system decodes, HEIC and WebP included. Rejects with
 * `UnreadableImageError` if the file is not an image.
 */
export async function openPhoto(uri: string, temporaryFiles: TemporaryFiles): Promise<Photo> {
  const image = await renderImage(ImageManipulator.manipulate(uri, DECODE_BOUNDS)).catch(
    (cause: unknown) => Promise.reject(new UnreadableImageError(uri, { cause })),
  );
  try {
    const isOpaque = await checkOpacity(image, temporaryFiles);
    const previewSize = limitSize(image, PREVIEW_EDGE);
    const preview = ImageManipulator.manipulate(image).resize(previewSize);
    const previewUri = await writeCacheFile(preview, chooseFormat(previewSize, isOpaque));
    return { uri, previewUri, isOpaque, width: image.width, height: image.height };
  } finally {
    image.release();
  }
}

/** Crops and scales natively, so that JavaScript holds only the pixels of `outputSize`. */
export async function loadPhotoRegion(
  photo: Photo,
  { crop: { left, top, width, height }, outputSize }: PhotoRegion,
  backdrop: Backdrop,
  temporaryFiles: TemporaryFiles,
): Promise<RgbaImage> {
  const context = ImageManipulator.manipulate(photo.uri, DECODE_BOUNDS);
  context.crop({ originX: left, originY: top, width, height });
  if (outputSize.width !== width || outputSize.height !== height) context.resize(outputSize);
  return readPixels(context, chooseFormat(outputSize, photo.isOpaque), backdrop, temporaryFiles);
}
