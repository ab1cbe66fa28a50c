"""The API's error codes. The OpenAPI file documents each operation's errors from this table."""

from enum import Enum
from typing import Any


class ErrorCode(Enum):
    """Each value is (HTTP status, message). Clients receive the lower-case name as `code`."""

    MALFORMED_REQUEST = (400, "The request could not be parsed.")
    UNAUTHENTICATED = (401, "The session token is missing, invalid, expired or revoked.")
    INVALID_CREDENTIALS = (401, "The provider's ID token, nonce or authorization code is invalid.")
    ACCOUNT_BANNED = (403, "A moderator banned this account.")
    FOLLOW_NOT_ALLOWED = (403, "One of the two members blocks the other.")
    NOT_FOUND = (404, "The resource does not exist or is not visible to the caller.")
    METHOD_NOT_ALLOWED = (405, "The resource does not support this HTTP method.")
    REPORT_ALREADY_OPEN = (409, "The caller already has an open report on this target.")
    UPLOAD_UNAVAILABLE = (409, "The image key is not an unattached upload of the caller.")
    PAYLOAD_TOO_LARGE = (413, "The request body exceeds the size limit.")
    INVALID_REQUEST = (422, "One or more parameters are invalid; see `fields`.")
    INVALID_IMAGE = (422, "The file is not a complete JPEG, PNG or WebP image.")
    IMAGE_TOO_LARGE = (422, "The image's long edge exceeds 2048 pixels.")
    OWN_CONTENT = (422, "The target is the caller or the caller's own post.")
    PROVIDER_NOT_CONFIGURED = (422, "The server has no configuration for this sign-in provider.")
    DAILY_LIMIT_REACHED = (429, "The caller published 20 posts in the last 24 hours.")
    RATE_LIMITED = (429, "The caller sent too many requests.")
    INTERNAL_ERROR = (500, "The server failed to handle the request.")
    SERVICE_UNAVAILABLE = (503, "A service that the request needs is unavailable; retry later.")

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message

    @property
    def identifier(self) -> str:
        return self.name.lower()


class ApiError(Exception):
    def __init__(self, code: ErrorCode, *, fields: dict[str, list[str]] | None = None) -> None:
        super().__init__(code.message)
        self.code = code
        self.fields = fields

    def build_body(self) -> dict[str, Any]:
        body = {"code": self.code.identifier, "message": self.code.message}
        return body if self.fields is None else {**body, "fields": self.fields}
