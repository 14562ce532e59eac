"""Connection handling that large uploads need and gunicorn does not provide."""

from contextlib import suppress
from typing import IO

from flask import Flask, Response, request
from werkzeug.exceptions import HTTPException

from longhand_server.multipart import READ_SIZE_BYTES


def register_connection_hooks(app: Flask, client_timeout_seconds: float) -> None:
    @app.before_request
    def set_socket_timeout() -> None:
        # Without it, a phone that loses its network holds a thread indefinitely.
        if client_socket := request.environ.get("gunicorn.socket"):
            client_socket.settimeout(client_timeout_seconds)

    @app.after_request
    def schedule_body_drain(response: Response) -> Response:
        # Android's OkHttp reads the response only after it has written the whole
        # body. Closing earlier would turn a refusal into a network error.
        # `request.stream` raises above MAX_CONTENT_LENGTH; that body is not drained.
        with suppress(HTTPException):
            stream = request.stream
            response.call_on_close(lambda: _drain_stream(stream))
        return response


def _drain_stream(stream: IO[bytes]) -> None:
    # The stream raises HTTPException on a disconnect, a timeout or its size limit.
    with suppress(HTTPException):
        while stream.read(READ_SIZE_BYTES):
            pass
