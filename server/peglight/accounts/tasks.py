import logging

from celery import shared_task
from sqlalchemy import delete, select

from peglight.accounts.models import MemberSession, TokenRevocation
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.identity.verifier import get_verifier

logger = logging.getLogger(__name__)


@shared_task
def revoke_provider_tokens() -> None:
    """Revoke deleted accounts' tokens. A provider outage leaves a token for the next run."""
    for revocation in db.session.scalars(select(TokenRevocation)).all():
        try:
            get_verifier(revocation.provider).revoke_token(revocation.refresh_token)
        except ApiError as error:
            # INVALID_CREDENTIALS means that the provider no longer knows the token.
            if error.code is not ErrorCode.INVALID_CREDENTIALS:
                logger.warning("Token revocation %s failed: %s", revocation.id, error)
                continue
        db.session.execute(delete(TokenRevocation).filter_by(id=revocation.id))
        db.session.commit()


@shared_task
def delete_expired_sessions() -> None:
    db.session.execute(delete(MemberSession).where(MemberSession.expires_at < get_current_time()))
    db.session.commit()
