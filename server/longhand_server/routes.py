"""The HTTP routes."""

from collections.abc import Sequence
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request, send_file
from sqlalchemy import select

from longhand_server.authentication import authenticate_request
from longhand_server.backups import BackupService
from longhand_server.database import Backup, db
from longhand_server.errors import ErrorCode
from longhand_server.multipart import read_parts
from longhand_server.openapi import (
    SECURITY_SCHEMES,
    BackupSchema,
    HealthSchema,
    describe_errors,
)
from longhand_server.receipts import ReceiptVerifier

SECURITY: list[str | dict[str, list[str]]] = [{name: [] for name in SECURITY_SCHEMES}]
COMMON_ERROR_CODES = (
    ErrorCode.INVALID_INSTALL_TOKEN,
    ErrorCode.INVALID_RECEIPT,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE,
)
UPLOAD_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.FILE_TOO_LARGE,
    ErrorCode.TOO_MANY_FILES,
    ErrorCode.BACKUP_TOO_LARGE,
    ErrorCode.QUOTA_EXCEEDED,
)


def create_backups_blueprint(
    service: BackupService, verifier: ReceiptVerifier
) -> APIBlueprint:
    blueprint = APIBlueprint("backups", __name__, url_prefix="/backups")

    @blueprint.post("")
    @blueprint.output(BackupSchema, status_code=201)
    @blueprint.doc(
        operation_id="createBackup",
        security=SECURITY,
        responses=describe_errors(*COMMON_ERROR_CODES, *UPLOAD_ERROR_CODES),
    )
    def create_backup() -> Backup:
        """Upload a backup."""
        caller = authenticate_request(request, verifier)
        return service.create_backup(
            caller, read_parts(request), request.content_length or 0
        )

    @blueprint.get("")
    @blueprint.output(BackupSchema(many=True))
    @blueprint.doc(
        operation_id="listBackups",
        security=SECURITY,
        responses=describe_errors(*COMMON_ERROR_CODES),
    )
    def list_backups() -> Sequence[Backup]:
        """List the install's backups, newest first."""
        return service.list_backups(authenticate_request(request, verifier))

    @blueprint.get("/<uuid:backup_id>")
    @blueprint.output(FileSchema(), content_type="application/zip")
    @blueprint.doc(
        operation_id="downloadBackup",
        security=SECURITY,
        responses=describe_errors(*COMMON_ERROR_CODES, ErrorCode.NOT_FOUND),
    )
    def download_backup(backup_id: UUID) -> Response:
        """Download a backup as a zip of its parts."""
        caller = authenticate_request(request, verifier)
        backup, archive = service.open_backup(caller, backup_id)
        response = send_file(
            archive,
            mimetype="application/zip",
            as_attachment=True,
            download_name=f"{backup.id}.zip",
            conditional=False,
        )
        response.content_length = backup.size_bytes
        return response

    @blueprint.delete("/<uuid:backup_id>")
    @blueprint.output(EmptySchema, status_code=204)
    @blueprint.doc(
        operation_id="deleteBackup",
        security=SECURITY,
        responses=describe_errors(*COMMON_ERROR_CODES, ErrorCode.NOT_FOUND),
    )
    def delete_backup(backup_id: UUID) -> None:
        """Delete a backup."""
        service.delete_backup(authenticate_request(request, verifier), backup_id)

    @blueprint.after_request
    def disable_caching(response: Response) -> Response:
        response.headers["Cache-Control"] = "no-store"
        return response

    return blueprint


def create_health_blueprint() -> APIBlueprint:
    blueprint = APIBlueprint("health", __name__)

    @blueprint.get("/health")
    @blueprint.output(HealthSchema)
    @blueprint.doc(
        operation_id="getHealth",
        responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE),
    )
    def get_health() -> dict[str, str]:
        """Check that the server reaches its database."""
        db.session.execute(select(1))
        return {"status": "ok"}

    return blueprint
