import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.sample_media import draw_thali, encode_image
from tests.support.chat import request_upload, upload_media
from tests.support.clients import parse_error


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


def build_png_with_declared_size(width, height):
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF"])
async def test_image_is_served_as_jpeg_whatever_its_name(homeowner, image_format):
    content = encode_image(draw_thali((160, 120)), image_format)

    media = await upload_media(homeowner, "image", content, "a.jpg")

    image = await download_image(homeowner, media["url"])
    assert (image.format, image.size) == ("JPEG", (160, 120))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1200, 900), (480, 360)), ((9000, 1), (480, 1)), ((1, 9000), (1, 480))],
)
async def test_thumbnail_keeps_aspect_ratio(homeowner, size, expected_size):
    media = await upload_media(homeowner, "image", encode_image(draw_thali(size)))

    assert (await download_image(homeowner, media["thumbnailUrl"])).size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_exif_orientation_is_applied(homeowner, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(draw_thali((160, 120)), image_format, exif=exif.tobytes())

    media = await upload_media(homeowner, "image", content)

    assert (media["width"], media["height"]) == (120, 160)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_location_metadata_is_removed(homeowner, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 56.0, 7.0)}
    content = encode_image(draw_thali((160, 120)), exif=exif, xmp=b"12.9352N", comment="12.9352N")

    media = await upload_media(homeowner, "image", content)

    downloaded = (await homeowner.get(media[url_field])).content
    assert not Image.open(BytesIO(downloaded)).getexif()
    assert b"12.9352N" not in downloaded


@pytest.mark.parametrize(
    ("mode", "color", "expected_color"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 0x8000, (128, 128, 128))],
)
async def test_png_keeps_its_visible_color(homeowner, mode, color, expected_color):
    content = encode_image(Image.new(mode, (16, 16), color), "PNG")

    media = await upload_media(homeowner, "image", content)

    assert (await download_image(homeowner, media["url"])).getpixel((8, 8)) == expected_color


@pytest.mark.parametrize("side_length", [9_000, 30_000])
async def test_image_with_too_many_pixels_is_refused(homeowner, side_length):
    content = build_png_with_declared_size(side_length, side_length)

    response = await request_upload(homeowner, "image", content)

    assert parse_error(response) == (413, "media_too_many_pixels")
