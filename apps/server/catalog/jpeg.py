from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from PIL import Image
from rest_framework.parsers import BaseParser

from catalog.errors import InvalidPhotoError
from catalog.rules import MAX_PHOTO_EDGE_PIXELS

JPEG_MEDIA_TYPE = "image/jpeg"


class JpegParser(BaseParser):
    media_type = JPEG_MEDIA_TYPE

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        return stream.read()


def read_jpeg_dimensions(content: bytes) -> tuple[int, int]:
    """Return (width, height), or raise InvalidPhotoError unless `content` is an acceptable JPEG."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            width, height = image.size
            if max(width, height) > MAX_PHOTO_EDGE_PIXELS:
                raise InvalidPhotoError(
                    f"The longest edge must be at most {MAX_PHOTO_EDGE_PIXELS} px, "
                    f"got {width}x{height}."
                )
            # verify() accepts a truncated file. Decoding at 1/8 scale still reads every byte.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError from error
    return width, height
