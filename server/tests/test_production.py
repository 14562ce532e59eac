from base64 import b64encode

import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from longhand_server.database import db
from longhand_server.production import create_production_app
from tests.helpers import get_error


@pytest.fixture(autouse=True)
def set_production_environment(production_environment, monkeypatch):
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("PLAY_PUBLIC_KEY", "", "play_public_key"),
        ("PLAY_PUBLIC_KEY", "not a key", "PLAY_PUBLIC_KEY"),
        ("PLAY_PRODUCT_ID", "", "play_product_id"),
        ("DATABASE_URL", "", "database_url"),
        ("RATE_LIMIT", "often", "rate_limit"),
        ("ARCHIVE_DIRECTORY", "", "exactly one"),
        ("S3_BUCKET", "bucket", "exactly one"),
    ],
)
def test_refuses_to_start_with_an_invalid_setting(
    monkeypatch, name, value, expected_message
):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValueError, match=expected_message):
        create_production_app()


def test_refuses_to_start_with_a_key_that_is_not_rsa(monkeypatch):
    public_key = Ed25519PrivateKey.generate().public_key()
    key_bytes = public_key.public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    monkeypatch.setenv("PLAY_PUBLIC_KEY", b64encode(key_bytes).decode())

    with pytest.raises(ValueError, match="not an RSA key"):
        create_production_app()


def test_accepts_the_postgres_url_scheme(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://127.0.0.1/longhand")

    with create_production_app().app_context():
        assert db.engine.driver == "psycopg"


def test_rejects_development_receipts(headers):
    response = create_production_app().test_client().get("/backups", headers=headers)

    assert get_error(response) == (403, "invalid_receipt")


def test_sends_no_cors_headers():
    client = create_production_app().test_client()

    response = client.options("/backups", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
