from base64 import b64decode, b64encode

import pytest

from dev.play_signing import PACKAGE_NAME, PRODUCT_ID, FakePlaySigner
from longhand_server.receipts import InvalidReceiptError, PlayReceiptVerifier
from longhand_server.settings import ReceiptSettings


@pytest.fixture
def verifier(signer, monkeypatch):
    for name, value in signer.get_environment().items():
        monkeypatch.setenv(name, value)
    return PlayReceiptVerifier(ReceiptSettings())


def test_returns_the_purchase_token(verifier, signer):
    assert verifier.verify_receipt(signer.create_receipt("token")) == "token"


def test_verifies_the_exact_bytes_without_reserializing(verifier, signer):
    purchase_json = (
        f'{{ "purchaseToken":"token",\n "developerPayload":"\\u00e9 é \\/", '
        f'"purchaseState":0, "productId":"{PRODUCT_ID}", '
        f'"packageName":"{PACKAGE_NAME}" }}'
    )

    assert verifier.verify_receipt(signer.sign_bytes(purchase_json.encode())) == "token"


def test_rejects_a_signature_from_another_key(verifier):
    with pytest.raises(InvalidReceiptError, match="signature"):
        verifier.verify_receipt(FakePlaySigner().create_receipt("token"))


def test_rejects_a_purchase_modified_after_signing(verifier, signer):
    purchase, signature = signer.create_receipt("token").split(".")
    modified_purchase = b64encode(b64decode(purchase) + b" ").decode()

    with pytest.raises(InvalidReceiptError, match="signature"):
        verifier.verify_receipt(f"{modified_purchase}.{signature}")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"packageName": "com.example.other"}, "packageName"),
        ({"productId": "other"}, "productId"),
        ({"purchaseState": 1}, "purchaseState is 1"),
        ({"purchaseState": 4}, "purchaseState is 4"),
        ({"purchaseState": False}, "not a purchase record"),
        ({"purchaseState": None}, "not a purchase record"),
        ({"purchaseToken": ""}, "not a purchase record"),
    ],
)
def test_rejects_a_signed_purchase_with_a_wrong_field(
    verifier, signer, overrides, expected_message
):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        verifier.verify_receipt(signer.create_receipt("token", **overrides))


@pytest.mark.parametrize("data", [b"", b"[]", b"{}", b"\xff"])
def test_rejects_signed_data_that_is_not_a_purchase(verifier, signer, data):
    with pytest.raises(InvalidReceiptError, match="not a purchase record"):
        verifier.verify_receipt(signer.sign_bytes(data))


@pytest.mark.parametrize(
    "receipt", ["", "e30=", "e30=.e30=.e30=", "é.é", "e30.e30", "dev-receipt:token"]
)
def test_rejects_a_malformed_reference(verifier, receipt):
    with pytest.raises(InvalidReceiptError, match="base64"):
        verifier.verify_receipt(receipt)
