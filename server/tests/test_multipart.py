from io import BytesIO

import pytest
from flask import Request

from dev.uploads import BOUNDARY, MULTIPART_CONTENT_TYPE, encode_multipart
from longhand_server.multipart import READ_SIZE_BYTES, read_parts


def create_request(stream):
    return Request.from_values(
        method="POST", input_stream=stream, content_type=MULTIPART_CONTENT_TYPE
    )


def decode_body(body):
    parts = read_parts(create_request(BytesIO(body)))
    return [(part.name, b"".join(part.chunks)) for part in parts]


@pytest.mark.parametrize(
    "content",
    [b"", b"x", b"\r", b"\n", b"\r\n", b"\r\n--", f"\r\n--{BOUNDARY[:-1]}".encode()],
)
def test_content_is_exact_wherever_a_read_ends(content):
    last_parts = [("second", content), ("third", content)]
    header_size_bytes = encode_multipart([("first", b"@")]).index(b"@")
    tail_size_bytes = len(encode_multipart(last_parts)) + len(b"\r\n")

    def is_decoded_exactly(split_offset):
        padding = b"x" * (READ_SIZE_BYTES - header_size_bytes - split_offset)
        parts = [("first", padding), *last_parts]
        return decode_body(encode_multipart(parts)) == parts

    corrupted_offsets = [
        offset for offset in range(tail_size_bytes) if not is_decoded_exactly(offset)
    ]

    assert corrupted_offsets == []


def test_yields_a_chunk_before_reading_the_rest_of_the_body():
    stream = BytesIO(encode_multipart([("first", b"x" * 10 * READ_SIZE_BYTES)]))

    next(next(read_parts(create_request(stream))).chunks)

    assert stream.tell() == READ_SIZE_BYTES


def test_identifies_a_part_by_field_name_not_filename():
    body = encode_multipart([("files/id", b"x")])
    body = body.replace(b'filename="part"', b'filename="files%2Fid"')

    assert decode_body(body) == [("files/id", b"x")]
