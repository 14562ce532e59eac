"""The application factory."""

from apiflask import APIFlask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from longhand_server.backup_limits import BackupLimits
from longhand_server.backups import BackupService
from longhand_server.connections import register_connection_hooks
from longhand_server.database import db, parse_database_url
from longhand_server.errors import register_error_handlers
from longhand_server.openapi import configure_openapi
from longhand_server.orphans import create_purge_command
from longhand_server.receipts import ReceiptVerifier
from longhand_server.routes import create_backups_blueprint, create_health_blueprint
from longhand_server.settings import ServerSettings
from longhand_server.storage.base import ArchiveStorage

DEFAULT_LIMITS = BackupLimits()
REDIS_TIMEOUT_SECONDS = 1


def create_app(
    settings: ServerSettings,
    receipt_verifier: ReceiptVerifier,
    storage: ArchiveStorage,
    limits: BackupLimits = DEFAULT_LIMITS,
) -> APIFlask:
    app = APIFlask(
        "longhand_server",
        title="Longhand backup API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    app.config.update(
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        MAX_CONTENT_LENGTH=limits.max_request_size_bytes,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    db.init_app(app)
    configure_openapi(app)
    register_error_handlers(app)
    register_connection_hooks(app, settings.client_timeout_seconds)

    health_blueprint = create_health_blueprint()
    limiter = _create_limiter(settings)
    limiter.exempt(health_blueprint)
    limiter.init_app(app)

    app.register_blueprint(health_blueprint)
    app.register_blueprint(
        create_backups_blueprint(BackupService(storage, limits), receipt_verifier)
    )
    app.cli.add_command(create_purge_command(storage))
    return app


def _create_limiter(settings: ServerSettings) -> Limiter:
    return Limiter(
        get_remote_address,
        application_limits=[settings.rate_limit],
        storage_uri=settings.redis_url or "memory://",
        storage_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        # A Redis outage must not stop backups.
        in_memory_fallback_enabled=True,
        headers_enabled=True,
        key_prefix="longhand",
    )
