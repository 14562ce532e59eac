"""A receipt verifier that needs no store."""

from longhand_server.receipts import InvalidReceiptError

RECEIPT_PREFIX = "dev-receipt:"


class FakeReceiptVerifier:
    """Accepts `dev-receipt:<purchase token>`."""

    def verify_receipt(self, receipt_reference: str) -> str:
        purchase_token = receipt_reference.removeprefix(RECEIPT_PREFIX)
        if not receipt_reference.startswith(RECEIPT_PREFIX) or not purchase_token:
            raise InvalidReceiptError(
                f"receipt reference is not {RECEIPT_PREFIX}<purchase token>"
            )
        return purchase_token
