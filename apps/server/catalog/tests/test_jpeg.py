import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from catalog.errors import InvalidPhotoError
from catalog.jpeg import read_jpeg_dimensions
from tests.support.builders import build_image

JPEG = build_image(16, 16)
HEADER_BYTES = 620


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@settings(max_examples=300, derandomize=True, deadline=None)
@given(byte_by_index=st.dictionaries(st.integers(0, HEADER_BYTES), st.integers(0, 255)))
def test_corrupted_jpeg_is_rejected_or_has_valid_dimensions(byte_by_index):
    content = bytes(byte_by_index.get(index, byte) for index, byte in enumerate(JPEG))

    try:
        dimensions = read_jpeg_dimensions(content)
    except InvalidPhotoError:
        return
    assert all(1 <= edge <= 2048 for edge in dimensions)
