import secrets

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    positive_data_acceptance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.generate_openapi import OPENAPI_PATH, render_openapi_document
from dev.gunicorn_process import run_gunicorn
from tests.helpers import build_headers

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    positive_data_acceptance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def server_url(session_database_url, signer, tmp_path_factory):
    environment = {
        "DATABASE_URL": session_database_url,
        "RATE_LIMIT": "100000/minute",
        "ARCHIVE_DIRECTORY": str(tmp_path_factory.mktemp("archives")),
        **signer.get_environment(),
    }
    with run_gunicorn(environment) as server:
        yield server.url


def test_committed_document_matches_the_code():
    assert OPENAPI_PATH.read_text() == render_openapi_document(), (
        "openapi.json is stale; run `python -m dev.generate_openapi`"
    )


@schema.parametrize()
def test_generated_requests_get_documented_responses(case, server_url, signer):
    # A new purchase for each request keeps the quota from hiding the upload path.
    headers = build_headers(receipt=signer.create_receipt(secrets.token_hex()))

    case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)


@schema.parametrize()
def test_generated_credentials_cause_no_server_error(case, server_url):
    case.call_and_validate(base_url=server_url, checks=[not_a_server_error])
