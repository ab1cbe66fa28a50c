"""Sign-in and sign-out."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from peglight.accounts.authentication import SESSION_ID_CLAIM
from peglight.accounts.models import Member, MemberSession, ProfileChange
from peglight.accounts.profiles import Account, get_account
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.identity.verifier import Credentials, Provider, get_verifier

SESSION_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class IssuedSession:
    token: str
    expires_at: datetime
    account: Account


def sign_in(
    provider: Provider, credentials: Credentials, display_name: str | None
) -> IssuedSession:
    identity = get_verifier(provider).verify_credentials(credentials)
    new_member_id = uuid.uuid4()
    member = db.session.scalars(
        insert(Member)
        .values(
            id=new_member_id,
            provider=provider,
            subject=identity.subject,
            refresh_token=identity.refresh_token,
        )
        .on_conflict_do_update(
            index_elements=[Member.provider, Member.subject],
            set_={"refresh_token": func.coalesce(identity.refresh_token, Member.refresh_token)},
        )
        .returning(Member)
    ).one()
    if member.banned_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_BANNED)

    if member.id == new_member_id and display_name:
        db.session.add(ProfileChange(member_id=member.id, display_name=display_name))
    issued_session = create_session(member.id)
    db.session.commit()
    return issued_session


def create_session(member_id: uuid.UUID) -> IssuedSession:
    session = MemberSession(
        id=uuid.uuid4(), member_id=member_id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    db.session.add(session)
    token = create_access_token(
        str(member_id),
        expires_delta=SESSION_LIFETIME,
        additional_claims={SESSION_ID_CLAIM: str(session.id)},
    )
    return IssuedSession(token, session.expires_at, get_account(member_id))


def sign_out(session_id: uuid.UUID) -> None:
    db.session.execute(delete(MemberSession).filter_by(id=session_id))
    db.session.commit()
