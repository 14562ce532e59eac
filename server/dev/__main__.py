"""`python -m dev` migrates the development database and serves the API."""

import sys

FAILURE_PREFIX = "Backup server did not start:"

try:
    from dev.server import create_development_server
except ModuleNotFoundError as error:
    sys.exit(f"{FAILURE_PREFIX} {error}; run `poetry -C server install`")

try:
    server = create_development_server()
except Exception as error:  # noqa: BLE001 (every startup failure is one line)
    sys.exit(f"{FAILURE_PREFIX} {' '.join(str(error).split())}")

print(f"Backup server listening on http://{server.host}:{server.port}", flush=True)
server.serve_forever()
