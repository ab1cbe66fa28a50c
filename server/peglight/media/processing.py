"""Decodes an upload and re-encodes its pixels, so no byte of the original file is ever served."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from peglight.common.errors import ApiError, ErrorCode
from peglight.media.storage import Variant
from peglight.palette.colors import PEGBOARD_HEX

MAX_IMAGE_BYTES = 1536 * 1024
MAX_IMAGE_EDGE = 2048
THUMBNAIL_EDGE = 600
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")


def encode_variants(image: Image.Image) -> dict[Variant, bytes]:
    thumbnail = image.copy()
    thumbnail.thumbnail(
        (THUMBNAIL_EDGE, THUMBNAIL_EDGE), Image.Resampling.HAMMING, reducing_gap=1.5
    )
    return {Variant.FULL: encode_jpeg(image), Variant.THUMBNAIL: encode_jpeg(thumbnail)}


def decode_image(content: bytes) -> Image.Image:
    """Return upright, opaque sRGB pixels without metadata."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        # open() reads only the header, so this refuses a decompression bomb before decoding it.
        if max(image.size) > MAX_IMAGE_EDGE:
            raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_IMAGE) from error

    rgb_image = convert_to_rgb(image)
    if icc_profile := image.info.get("icc_profile"):
        # Phones shoot in Display P3. A corrupt or non-RGB profile is ignored, as viewers do.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(rgb_image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True)
    rgb_image.info.clear()
    return rgb_image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, PEGBOARD_HEX)
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Chroma subsampling would blur the colors of adjacent beads.
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return output.getvalue()
