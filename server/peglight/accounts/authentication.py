"""Resolves the bearer header to a session."""

import uuid
from collections.abc import Callable
from typing import Any

from flask import Response, request
from flask_jwt_extended import get_current_user

from peglight.accounts.models import MemberSession
from peglight.common.api import View
from peglight.common.error_handlers import build_error_response
from peglight.common.errors import ApiError, ErrorCode
from peglight.extensions import db, jwt_manager, limiter

SESSION_ID_CLAIM = "sid"


def find_session(claims: dict[str, Any]) -> MemberSession | None:
    return db.session.get(MemberSession, uuid.UUID(claims[SESSION_ID_CLAIM]))


@jwt_manager.user_lookup_loader
def load_session(_header: dict[str, Any], claims: dict[str, Any]) -> MemberSession | None:
    session = find_session(claims)
    if request.method in ("POST", "PATCH"):
        # Return the connection to the pool while the body is received and processed.
        db.session.commit()
    return session


# The app clears its token only on a 401, and the library answers some failures with a 422.
@jwt_manager.expired_token_loader
@jwt_manager.invalid_token_loader
@jwt_manager.unauthorized_loader
@jwt_manager.user_lookup_error_loader
def reject_token(*_details: object) -> Response:
    return build_error_response(ApiError(ErrorCode.UNAUTHENTICATED))


def get_session() -> MemberSession:
    """Return the caller's session in an Access.MEMBER operation."""
    session: MemberSession = get_current_user()
    return session


def get_member_id() -> uuid.UUID:
    return get_session().member_id


def get_viewer_id() -> uuid.UUID | None:
    """Return the caller's member id in an Access.OPTIONAL operation, or None for a guest."""
    return None if get_current_user() is None else get_member_id()


def limit_per_member(rate: str) -> Callable[[View], View]:
    """Rate-limit by member. Place this below `operation`, which authenticates the caller."""
    return limiter.limit(rate, key_func=lambda: str(get_member_id()), override_defaults=False)
