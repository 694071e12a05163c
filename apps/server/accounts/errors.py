import math
from datetime import timedelta

from core.errors import ApiError, ErrorCode


class CodeIncorrectError(ApiError):
    status_code = 400
    error_code = ErrorCode.CODE_INCORRECT
    default_detail = "code does not match the latest code that was sent to email."


class CodeExpiredError(ApiError):
    status_code = 400
    error_code = ErrorCode.CODE_EXPIRED
    default_detail = "email has no valid code: it expired, was used or was never requested."


class AddressLockedError(ApiError):
    status_code = 429
    error_code = ErrorCode.ADDRESS_LOCKED
    default_detail = "email is locked after too many incorrect codes."

    def __init__(self, remaining_time: timedelta) -> None:
        super().__init__()
        # DRF writes `wait` to the Retry-After header.
        self.wait = math.ceil(remaining_time.total_seconds())
