"""Authenticates Socket.IO connections. Clients send no events."""

import jwt
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from peglight.accounts.authentication import find_session
from peglight.accounts.models import MemberSession
from peglight.common.errors import ErrorCode
from peglight.live.events import get_session_room


def connect_member(auth: object = None) -> None:
    session = find_session_by_token(auth.get("token") if isinstance(auth, dict) else None)
    if session is None:
        raise SocketRefusedError(ErrorCode.UNAUTHENTICATED.identifier)
    join_room(get_session_room(session.id))


def find_session_by_token(token: object) -> MemberSession | None:
    if not isinstance(token, str):
        return None
    try:
        return find_session(decode_token(token))
    except (jwt.PyJWTError, JWTExtendedException):
        return None
