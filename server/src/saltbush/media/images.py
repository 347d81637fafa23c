"""Re-encodes an uploaded image as JPEG files that hold its pixels and no metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from saltbush.errors import ApiError
from saltbush.media.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
FULL_SIZE_PX = (1600, 1600)
THUMBNAIL_SIZE_PX = (320, 320)
JPEG_QUALITY = 82


def decode_image(file: BinaryIO) -> Image.Image:
    """Returns the upright RGB pixels of `file`, scaled down to fit `FULL_SIZE_PX`."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={source.size} exceeds MAX_PIXEL_COUNT")
        source.thumbnail(FULL_SIZE_PX, reducing_gap=1.0)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image inherits no EXIF, XMP or comment from the source.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_photo_sizes(file: BinaryIO) -> dict[PhotoSize, bytes]:
    """Identifies `file` by its content. Raises `ApiError` unless it is an acceptable image."""
    try:
        image = decode_image(file)
    except Image.DecompressionBombError:
        message = f"That photo is over the limit of {MAX_PIXEL_COUNT // 10**6} megapixels."
        raise ApiError(413, "too_many_pixels", message) from None
    except (OSError, SyntaxError, ValueError):
        message = "We couldn't read that photo. Choose a JPEG, PNG or WebP image."
        raise ApiError(415, "unsupported_image", message) from None
    return {
        PhotoSize.FULL: encode_jpeg(image),
        PhotoSize.THUMBNAIL: encode_jpeg(ImageOps.fit(image, THUMBNAIL_SIZE_PX)),
    }
