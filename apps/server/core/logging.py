"""Keeps locations, search text, codes, tokens and client addresses out of the logs."""

import logging
import re
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Writes exception types and stacks without messages, which can quote a row or a URL."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802 (overrides the standard library)
        summary: traceback.TracebackException | None = traceback.TracebackException(*exc_info)
        sections = []
        while summary is not None:
            type_name = next(summary.format_exception_only()).partition(":")[0].strip()
            sections.append(f"{type_name}\n{''.join(summary.stack.format())}")
            summary = summary.__cause__ or summary.__context__
        return "Caused by ".join(sections).rstrip()


def redact_access_record(record: logging.LogRecord) -> bool:
    """Remove the client address and the query string from a line of uvicorn's access log."""
    if isinstance(record.args, tuple) and str(record.msg).startswith('%s - "'):
        _, *request_fields = record.args
        record.args = ("-", *map(truncate_url, request_fields))
    # Below INFO, uvicorn logs WebSocket frames, and the first one holds the token.
    return record.levelno >= logging.INFO


def truncate_url(value: object) -> object:
    # Some mail programs escape the # of an import link, which moves its payload into the path.
    return re.split("[?%]", value)[0] if isinstance(value, str) else value


def redact_uvicorn_logs() -> None:
    # uvicorn.error receives the access lines of WebSockets.
    for name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(name).addFilter(redact_access_record)
