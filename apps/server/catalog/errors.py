from typing import Any

from catalog.models import FeedEntry
from catalog.serializers import serialize_record
from core.errors import ApiError, ErrorCode


class ConflictError(ApiError):
    status_code = 409
    error_code = ErrorCode.CONFLICT
    default_detail = "baseRevision must equal the stored revision, and updatedAt must be later."

    def __init__(self, current_record: FeedEntry, message: str | None = None) -> None:
        super().__init__(message)
        self.current_record = current_record

    def get_extra_fields(self) -> dict[str, Any]:
        return {"currentRecord": serialize_record(self.current_record)}


class DuplicateNameError(ConflictError):
    error_code = ErrorCode.DUPLICATE_NAME
    default_detail = "Another category has this name."


class InvalidPhotoError(ApiError):
    status_code = 400
    error_code = ErrorCode.INVALID_PHOTO
    default_detail = "The body is not a complete JPEG image."
