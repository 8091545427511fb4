"""Re-encodes images as upright JPEG files without metadata."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from aangan.media.formats import JPEG, MediaProperties
from aangan.media.limits import TooManyPixelsError, UnsupportedMediaError, check_pixel_count
from aangan.media.storage import MediaFiles

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
MAX_IMAGE_SIDE_LENGTH = 4096
IMAGE_QUALITY = 82
MAX_THUMBNAIL_SIDE_LENGTH = 480
THUMBNAIL_QUALITY = 70

register_heif_opener()


def process_image(files: MediaFiles) -> MediaProperties:
    try:
        with Image.open(files.upload_path, formats=INPUT_FORMATS) as source:
            check_pixel_count(*source.size)
            # A grayscale or CMYK profile does not describe the RGB output.
            icc_profile = source.info.get("icc_profile") if "RGB" in source.mode else None
            image = extract_pixels(source)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow's decoders and libheif report corrupt input with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnsupportedMediaError(
            f"file must be a complete image in one of: {', '.join(INPUT_FORMATS)}"
        ) from error
    save_jpeg(image, files.content_path, IMAGE_QUALITY, icc_profile)
    save_thumbnail(image, files, icc_profile)
    return MediaProperties(JPEG, image.width, image.height)


def extract_pixels(source: Image.Image) -> Image.Image:
    """Draw `source` upright on a new white image, which inherits none of its metadata."""
    ImageOps.exif_transpose(source, in_place=True)
    if source.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        source = source.point(lambda sample: sample / 256).convert("L")
    foreground = downscale_image(source, MAX_IMAGE_SIDE_LENGTH).convert("RGBA")
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    return image


def downscale_image(image: Image.Image, max_side_length: int) -> Image.Image:
    scale = min(1, max_side_length / max(image.size))
    # Image.thumbnail can round the short side of a very narrow image to zero.
    width, height = (max(1, round(length * scale)) for length in image.size)
    return image.resize((width, height))


def save_thumbnail(image: Image.Image, files: MediaFiles, icc_profile: bytes | None = None) -> None:
    thumbnail = downscale_image(image, MAX_THUMBNAIL_SIDE_LENGTH)
    save_jpeg(thumbnail, files.thumbnail_path, THUMBNAIL_QUALITY, icc_profile)


def save_jpeg(image: Image.Image, path: Path, quality: int, icc_profile: bytes | None) -> None:
    # Given a path, Pillow ignores a partial write to a full disk and leaves a truncated file.
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=icc_profile)
    path.write_bytes(output.getbuffer())
