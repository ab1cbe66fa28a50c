"""Moderator sign-in: a single-use emailed link, exchanged for a session cookie."""

import hashlib
import secrets
import uuid
from datetime import timedelta

from flask import current_app, session
from sqlalchemy import delete, select

from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.moderation.models import Moderator, SignInLink

LINK_LIFETIME = timedelta(minutes=15)
SESSION_KEY = "moderator"


def normalize_email(email: str) -> str:
    return email.strip().lower()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def find_moderator(email: str) -> Moderator | None:
    return db.session.scalar(
        select(Moderator).filter_by(email=normalize_email(email), is_active=True)
    )


def create_sign_in_path(moderator: Moderator) -> str:
    token = secrets.token_urlsafe(32)
    now = get_current_time()
    db.session.execute(delete(SignInLink).where(SignInLink.expires_at < now))
    db.session.add(
        SignInLink(
            token_hash=hash_token(token), moderator_id=moderator.id, expires_at=now + LINK_LIFETIME
        )
    )
    db.session.commit()
    return f"/moderation/confirm?token={token}"


def build_public_url(path: str) -> str:
    """Use PUBLIC_URL, because a request's Host header is under the sender's control."""
    return f"{current_app.config['PUBLIC_URL'].rstrip('/')}{path}"


def redeem_token(token: str) -> bool:
    """Consume the link, start a session, and return whether `token` was valid."""
    moderator_id = db.session.scalar(
        delete(SignInLink)
        .where(SignInLink.token_hash == hash_token(token))
        .where(SignInLink.expires_at > get_current_time())
        .returning(SignInLink.moderator_id)
    )
    moderator = db.session.scalar(select(Moderator).filter_by(id=moderator_id, is_active=True))
    db.session.commit()
    if moderator is None:
        return False
    session.clear()
    session.permanent = True
    session[SESSION_KEY] = moderator.session_key
    return True


def find_current_moderator() -> Moderator | None:
    return db.session.scalar(
        select(Moderator).filter_by(session_key=session.get(SESSION_KEY), is_active=True)
    )


def end_sessions(moderator: Moderator) -> None:
    moderator.session_key = uuid.uuid4()
    db.session.commit()
