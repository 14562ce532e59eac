"""Identifies the install and the purchase from the request headers."""

import re
from dataclasses import dataclass
from hashlib import sha256

from flask import Request

from longhand_server.errors import ApiError, ErrorCode
from longhand_server.receipts import InvalidReceiptError, ReceiptVerifier

RECEIPT_HEADER = "X-Purchase-Receipt"
INSTALL_TOKEN_PATTERN = re.compile("[0-9a-f]{64}")


@dataclass(frozen=True)
class Caller:
    """The install owns backups. The purchase owns the quota."""

    install_token_hash: bytes
    purchase_token_hash: bytes


def authenticate_request(request: Request, verifier: ReceiptVerifier) -> Caller:
    """Raise `ApiError` unless both credentials are valid. Reads no body."""
    install_token = _get_install_token(request)
    try:
        purchase_token = verifier.verify_receipt(
            request.headers.get(RECEIPT_HEADER, "")
        )
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    return Caller(_hash_token(install_token), _hash_token(purchase_token))


def _get_install_token(request: Request) -> str:
    authorization = request.authorization
    if (
        authorization is None
        or authorization.type != "bearer"
        or authorization.token is None
        or not INSTALL_TOKEN_PATTERN.fullmatch(authorization.token)
    ):
        raise ApiError(
            ErrorCode.INVALID_INSTALL_TOKEN,
            "Authorization must be Bearer followed by 64 lowercase hex digits",
        )
    return authorization.token


def _hash_token(token: str) -> bytes:
    # Both tokens are high-entropy, so they need neither a salt nor a slow hash.
    return sha256(token.encode()).digest()
