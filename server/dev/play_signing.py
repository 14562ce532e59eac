"""Signs purchase records as Google Play does, with a generated key."""

import json
from base64 import b64encode

from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

PACKAGE_NAME = "app.longhand"
PRODUCT_ID = "premium"


class FakePlaySigner:
    def __init__(self) -> None:
        self._private_key = rsa.generate_private_key(65537, 2048)

    def get_environment(self) -> dict[str, str]:
        """Return the settings under which a server accepts this signer's receipts."""
        public_key = self._private_key.public_key().public_bytes(
            Encoding.DER, PublicFormat.SubjectPublicKeyInfo
        )
        return {
            "PLAY_PUBLIC_KEY": b64encode(public_key).decode(),
            "PLAY_PACKAGE_NAME": PACKAGE_NAME,
            "PLAY_PRODUCT_ID": PRODUCT_ID,
        }

    def create_receipt(self, purchase_token: str, **overrides: object) -> str:
        purchase = {
            "orderId": "GPA.0000-0000-0000-00000",
            "packageName": PACKAGE_NAME,
            "productId": PRODUCT_ID,
            "purchaseState": 0,
            "purchaseToken": purchase_token,
            **overrides,
        }
        return self.sign_bytes(json.dumps(purchase).encode())

    def sign_bytes(self, data: bytes) -> str:
        signature = self._private_key.sign(data, padding.PKCS1v15(), SHA1())
        return f"{b64encode(data).decode()}.{b64encode(signature).decode()}"
