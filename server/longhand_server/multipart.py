"""Streams a multipart body part by part, in constant memory.

`request.files` is unsuitable: it reads the whole body before any limit can be
checked, and keeps every part under 500 KB in memory.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO

from flask import Request
from werkzeug.sansio.multipart import (
    Data,
    Epilogue,
    Event,
    Field,
    File,
    MultipartDecoder,
    NeedData,
)

from longhand_server.backup_limits import KIB
from longhand_server.errors import ApiError, ErrorCode

READ_SIZE_BYTES = 256 * KIB
MAX_BOUNDARY_LINE_BYTES = 128


@dataclass(frozen=True)
class Part:
    """A form part. Exhaust `chunks` before advancing to the next part."""

    name: str
    chunks: Iterator[bytes]


def read_parts(request: Request) -> Iterator[Part]:
    boundary = request.mimetype_params.get("boundary")
    if request.mimetype != "multipart/form-data" or not boundary:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            "Content-Type must be multipart/form-data with a boundary",
        )
    events = _decode_events(request.stream, boundary.encode())
    return (
        # The decoder's name is None when Content-Disposition has none.
        Part(event.name or "", _read_part_chunks(events))
        for event in events
        if isinstance(event, File | Field)
    )


def _read_part_chunks(events: Iterator[Event]) -> Iterator[bytes]:
    for event in events:
        if isinstance(event, Data):
            yield event.data
            if not event.more_data:
                return


def _decode_events(stream: IO[bytes], boundary: bytes) -> Iterator[Event]:
    decoder = MultipartDecoder(boundary, max_form_memory_size=2 * READ_SIZE_BYTES)
    try:
        while not isinstance(event := decoder.next_event(), Epilogue):
            if isinstance(event, NeedData):
                decoder.receive_data(_read_chunk(stream) or None)
            else:
                yield event
    except ValueError:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "multipart body is malformed or truncated"
        ) from None


def _read_chunk(stream: IO[bytes]) -> bytes:
    chunk = stream.read(READ_SIZE_BYTES)
    # Werkzeug 3.1 appends a CR to the last part when a chunk ends between the two
    # final hyphens of the closing boundary, so such a chunk takes its whole line.
    if chunk.endswith(b"-"):
        chunk += stream.readline(MAX_BOUNDARY_LINE_BYTES)
    return chunk
