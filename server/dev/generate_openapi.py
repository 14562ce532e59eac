"""`python -m dev.generate_openapi` rewrites openapi.json. It needs no database."""

import json

from dev.databases import SERVER_DIRECTORY
from dev.server import DevelopmentSettings, create_development_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    app = create_development_app(DevelopmentSettings())
    return json.dumps(app.spec, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
