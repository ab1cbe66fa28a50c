from io import BytesIO
from unittest.mock import patch

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from peglight.common.errors import ApiError
from peglight.media.processing import decode_image
from tests.support.clients import encode_image, get_error

NOISE = Image.effect_noise((64, 64), 60).convert("RGB")


def upload_and_download(client, content, path_suffix=""):
    return client.get(f"/media/{client.upload_image(content)}{path_suffix}").data


def open_image(content):
    return Image.open(BytesIO(content))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
def test_metadata_and_trailing_bytes_are_removed(member, image_format, path_suffix):
    content = encode_image(
        image_format=image_format,
        exif=build_exif({ExifTags.Base.Artist: "SECRET"}),
        comment=b"SECRET",
        xmp=b"SECRET",
    )
    stored_content = upload_and_download(member, content + b"SECRET", path_suffix)
    assert open_image(stored_content).format == "JPEG"
    assert b"SECRET" not in stored_content


def test_exif_orientation_is_applied(member):
    content = encode_image(image_format="JPEG", exif=build_exif({ExifTags.Base.Orientation: 6}))
    assert open_image(upload_and_download(member, content)).size == (24, 32)


def test_thumbnail_keeps_the_aspect_ratio(member):
    content = encode_image(Image.new("RGB", (2048, 1024)))
    assert open_image(upload_and_download(member, content, "/thumbnail")).size == (600, 300)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_rgb"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (245, 240, 232)),
        ("LA", (0, 0), "PNG", (245, 240, 232)),
        ("P", (255, 0, 0), "PNG", (255, 0, 0)),
        ("1", 1, "PNG", (255, 255, 255)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("CMYK", (255, 0, 0, 0), "JPEG", (0, 255, 255)),
    ],
)
def test_color_modes_keep_their_appearance(mode, color, image_format, expected_rgb):
    image = decode_image(encode_image(Image.new(mode, (8, 8), color), image_format))
    assert image.getpixel((4, 4)) == pytest.approx(expected_rgb, abs=2)


def test_color_profile_is_applied_before_it_is_removed():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    image = decode_image(encode_image(icc_profile=swapped_profile))
    assert image.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=2)


def test_corrupt_color_profile_is_ignored():
    assert decode_image(encode_image(icc_profile=b"corrupt")).getpixel((0, 0)) == (255, 0, 0)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image(image_format="GIF"), encode_image(NOISE, "JPEG")[:-500]],
    ids=["empty", "SVG", "GIF", "truncated JPEG"],
)
def test_unreadable_file_is_refused(member, content):
    assert get_error(member.send_upload(content)) == (422, "invalid_image")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(2049, 1), (12_000, 12_000), (14_000, 14_000)])
def test_oversized_dimensions_are_refused(member, size):
    content = encode_image(Image.new("1", size))
    assert get_error(member.send_upload(content)) == (422, "image_too_large")


@pytest.mark.parametrize("byte_count", [1536 * 1024 + 1, 5_000_000])
def test_oversized_file_is_refused(member, byte_count):
    assert get_error(member.send_upload(bytes(byte_count))) == (413, "payload_too_large")


def test_file_at_the_size_limit_is_accepted(member):
    assert member.send_upload(encode_image().ljust(1536 * 1024, b"\0")).status_code == 201


def test_missing_file_is_refused(member):
    assert get_error(member.send("POST", "/media")) == (422, "invalid_request")


def test_unattached_upload_is_readable_only_by_its_owner(guest, author, member):
    path = f"/media/{member.upload_image()}"
    assert [client.get(path).status_code for client in (member, author, guest)] == [200, 404, 404]


def test_upload_flood_is_limited(member):
    responses = [member.send_upload(b"") for _ in range(61)]
    assert get_error(responses[-1]) == (429, "rate_limited")


@pytest.mark.filterwarnings("ignore")
@given(
    st.sampled_from(["JPEG", "PNG", "WEBP"]),
    st.dictionaries(st.integers(0, 300), st.integers(0, 255), min_size=1, max_size=6),
)
def test_corrupted_file_is_decoded_or_refused(image_format, corruptions):
    exif = build_exif({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Name"})
    content = bytearray(encode_image(NOISE, image_format, exif=exif))
    for offset, value in corruptions.items():
        content[offset] = value
    try:
        outcome = decode_image(bytes(content)).mode
    except ApiError as error:
        outcome = error.code.status
    assert outcome in ("RGB", 422)


def test_upload_holds_no_database_connection_while_it_is_processed(member, engine):
    connection_counts = []

    def count_connections(content):
        connection_counts.append(engine.pool.checkedout())
        return decode_image(content)

    with patch("peglight.media.service.decode_image", count_connections):
        member.upload_image()
    assert connection_counts == [0]
