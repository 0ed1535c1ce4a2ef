"""Validation and re-encoding of uploaded images."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 400
JPEG_QUALITY = 82
QUARTER_TURN_ORIENTATIONS = frozenset({5, 6, 7, 8})

TOO_MANY_PIXELS = "The image has more than 50 megapixels."


class InvalidImageError(Exception):
    pass


def measure_image(file: IO[bytes], byte_count: int) -> tuple[int, int]:
    """Return the upright width and height of `file`, or raise InvalidImageError."""
    if byte_count > MAX_FILE_BYTES:
        raise InvalidImageError(f"The file has {byte_count} bytes; the limit is 15 MB.")
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            width, height = image.size
            if width * height > MAX_PIXEL_COUNT:
                raise InvalidImageError(TOO_MANY_PIXELS)
            # Decoding finds a truncated file. draft() makes it cheap for a JPEG.
            image.draft("RGB", (THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
            image.load()
            orientation = image.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("The file is not a complete JPEG, PNG or WebP image.") from error
    return (height, width) if orientation in QUARTER_TURN_ORIENTATIONS else (width, height)


def encode_jpeg(data: bytes, max_edge_px: int) -> bytes:
    """Return `data` upright, at most `max_edge_px` wide and high, and without any metadata."""
    with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as source:
        source.thumbnail((max_edge_px, max_edge_px))
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image has no EXIF, XMP or comment for the encoder to carry over.
    result = Image.new("RGB", upright.size, "white")
    result.paste(upright, mask=upright)
    output = BytesIO()
    result.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return output.getvalue()
