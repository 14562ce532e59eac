"""Builds upload bodies for tests and benchmarks."""

import os
from collections.abc import Iterable
from uuid import uuid4

BOUNDARY = "5f0e1b7c-2d43-4c8a-9a61-3b7d8e9f0a12"
MULTIPART_CONTENT_TYPE = f"multipart/form-data; boundary={BOUNDARY}"


def build_parts(file_count: int = 1, file_size_bytes: int = 100) -> dict[str, bytes]:
    files = {f"files/{uuid4()}": os.urandom(file_size_bytes) for _ in range(file_count)}
    return {"data.json": b'{"version":1}', **files}


def encode_multipart(parts: Iterable[tuple[str, bytes]]) -> bytes:
    segments: list[bytes] = []
    for name, content in parts:
        header = (
            f"--{BOUNDARY}\r\n"
            f'Content-Disposition: form-data; name="{name}"; filename="part"\r\n'
            "Content-Type: application/octet-stream\r\n\r\n"
        )
        segments += [header.encode(), content, b"\r\n"]
    return b"".join([*segments, f"--{BOUNDARY}--\r\n".encode()])
