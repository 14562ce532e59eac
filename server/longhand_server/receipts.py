"""Offline verification of Google Play's signed purchase records."""

from base64 import b64decode
from typing import Protocol

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import BaseModel, Field, ValidationError

from longhand_server.settings import ReceiptSettings

PURCHASE_STATE_PURCHASED = 0


class InvalidReceiptError(Exception):
    pass


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt_reference: str) -> str:
        """Return the purchase token, or raise `InvalidReceiptError`."""


class PurchaseRecord(BaseModel, strict=True):
    package_name: str = Field(alias="packageName")
    product_id: str = Field(alias="productId")
    purchase_state: int = Field(alias="purchaseState")
    purchase_token: str = Field(alias="purchaseToken", min_length=1)


class PlayReceiptVerifier:
    """Accepts `<base64 purchase JSON>.<base64 signature>`. Cannot detect refunds."""

    def __init__(self, settings: ReceiptSettings) -> None:
        self._public_key = _load_public_key(settings.play_public_key)
        self._package_name = settings.play_package_name
        self._product_id = settings.play_product_id

    def verify_receipt(self, receipt_reference: str) -> str:
        purchase = _parse_purchase(self._verify_signature(receipt_reference))
        if purchase.package_name != self._package_name:
            raise InvalidReceiptError("packageName does not match PLAY_PACKAGE_NAME")
        if purchase.product_id != self._product_id:
            raise InvalidReceiptError("productId does not match PLAY_PRODUCT_ID")
        if purchase.purchase_state != PURCHASE_STATE_PURCHASED:
            raise InvalidReceiptError(
                f"purchaseState is {purchase.purchase_state}, "
                f"expected {PURCHASE_STATE_PURCHASED}"
            )
        return purchase.purchase_token

    def _verify_signature(self, receipt_reference: str) -> bytes:
        """Return the exact bytes that the signature covers."""
        try:
            purchase_json, signature = (
                b64decode(segment, validate=True)
                for segment in receipt_reference.split(".")
            )
        except ValueError:
            raise InvalidReceiptError(
                "receipt reference is not two base64 segments joined by a dot"
            ) from None
        try:
            # Google Play signs purchases with SHA1withRSA and offers no other hash.
            self._public_key.verify(signature, purchase_json, PKCS1v15(), SHA1())
        except InvalidSignature:
            raise InvalidReceiptError("signature does not match") from None
        return purchase_json


def _load_public_key(encoded_key: str) -> RSAPublicKey:
    try:
        public_key = load_der_public_key(b64decode(encoded_key))
    except ValueError as error:
        raise ValueError("PLAY_PUBLIC_KEY is not a base64 DER public key") from error
    if not isinstance(public_key, RSAPublicKey):
        raise ValueError("PLAY_PUBLIC_KEY is not an RSA key")
    return public_key


def _parse_purchase(purchase_json: bytes) -> PurchaseRecord:
    try:
        return PurchaseRecord.model_validate_json(purchase_json)
    except ValidationError:
        raise InvalidReceiptError("signed data is not a purchase record") from None
