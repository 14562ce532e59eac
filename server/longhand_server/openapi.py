"""Response schemas, and the parts of the OpenAPI document that no schema implies."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, Schema, fields

from longhand_server.archive import DATA_PART_NAME, FILE_PART_NAME_PATTERN
from longhand_server.authentication import RECEIPT_HEADER
from longhand_server.errors import STATUS_BY_CODE, ErrorCode

BINARY_SCHEMA = {"type": "string", "format": "binary"}

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "description": "Every other part is named `files/<lowercase UUID>`.",
                "required": [DATA_PART_NAME],
                "properties": {DATA_PART_NAME: BINARY_SCHEMA},
                "patternProperties": {
                    f"^{FILE_PART_NAME_PATTERN.pattern}$": BINARY_SCHEMA
                },
                "additionalProperties": False,
            }
        }
    },
}

SECURITY_SCHEMES = {
    "InstallToken": {
        "type": "http",
        "scheme": "bearer",
        "description": "64 lowercase hex digits. Owns the backups.",
    },
    "PurchaseReceipt": {
        "type": "apiKey",
        "in": "header",
        "name": RECEIPT_HEADER,
        "description": "`<base64 purchase JSON>.<base64 signature>`. Owns the quota.",
    },
}


class UtcDateTime(fields.DateTime):
    """Serializes like JavaScript's `Date.prototype.toISOString`."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> Any:
        if value is None:
            return None
        timestamp = value.astimezone(UTC).isoformat(timespec="milliseconds")
        return timestamp.replace("+00:00", "Z")


class BackupSchema(Schema):
    id = fields.UUID(required=True)
    created_at = UtcDateTime(required=True, data_key="createdAt")
    size_bytes = fields.Integer(
        required=True,
        data_key="sizeBytes",
        metadata={"description": "Size of the zip download."},
    )


class ErrorSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(
        required=True, metadata={"description": "For developers; not stable."}
    )


class HealthSchema(Schema):
    status = fields.String(required=True)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build one OpenAPI response for each HTTP status of `codes`."""
    codes_by_status: dict[HTTPStatus, list[ErrorCode]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_BY_CODE[code], []).append(code)
    return {
        status.value: {
            "description": ", ".join(f"`{code}`" for code in status_codes),
            "content": {"application/json": {"schema": ErrorSchema}},
        }
        for status, status_codes in sorted(codes_by_status.items())
    }


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_404_RESPONSE=False, AUTO_AUTH_ERROR_RESPONSE=False, AUTO_SERVERS=False
    )
    app.security_schemes = SECURITY_SCHEMES
    app.schema_name_resolver = _get_schema_name
    app.spec_processor(_complete_document)


def _get_schema_name(schema: Schema | type[Schema]) -> str:
    schema_class = schema if isinstance(schema, type) else type(schema)
    return schema_class.__name__.removesuffix("Schema")


def _complete_document(document: Any) -> Any:
    paths = document["paths"]
    # `@input` would document the body, but also buffer it.
    paths["/backups"]["post"]["requestBody"] = UPLOAD_REQUEST_BODY
    # APIFlask documents Flask's uuid converter as a plain string.
    for operation in paths["/backups/{backup_id}"].values():
        operation["parameters"][0]["schema"]["format"] = "uuid"
    return document
