from typing import Any

from peglight.accounts import deletion, profiles, sessions
from peglight.accounts.authentication import get_member_id, get_session, limit_per_member
from peglight.accounts.schemas import (
    AccountSchema,
    ProfileUpdateSchema,
    SessionSchema,
    SignInRequestSchema,
)
from peglight.common.api import Access, ApiBlueprint
from peglight.common.errors import ErrorCode
from peglight.extensions import limiter
from peglight.identity.verifier import Credentials, Provider

blueprint = ApiBlueprint("accounts", __name__, description="Sign-in and the caller's account")


@blueprint.post("/auth/session")
@blueprint.operation(
    "signIn",
    Access.ANONYMOUS,
    errors=[
        ErrorCode.INVALID_CREDENTIALS,
        ErrorCode.ACCOUNT_BANNED,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.PROVIDER_NOT_CONFIGURED,
    ],
)
@limiter.limit("30 per minute")
@blueprint.arguments(SignInRequestSchema, as_kwargs=True)
@blueprint.response(201, SessionSchema)
def sign_in(
    provider: Provider, display_name: str | None = None, **credentials: Any
) -> sessions.IssuedSession:
    """Exchange a provider's ID token for a 180-day session.

    The first sign-in creates the account with a generated public name, such as "Crafter 4821".
    """
    return sessions.sign_in(provider, Credentials(**credentials), display_name)


@blueprint.delete("/auth/session")
@blueprint.operation("signOut", Access.MEMBER)
@blueprint.response(204)
def sign_out() -> None:
    """End the caller's session. Other devices stay signed in."""
    sessions.sign_out(get_session().id)


@blueprint.get("/account")
@blueprint.operation("getAccount", Access.MEMBER)
@blueprint.response(200, AccountSchema)
def get_account() -> profiles.Account:
    """Get the caller's public profile, the change under review and the sizes of their lists."""
    return profiles.get_account(get_member_id())


@blueprint.patch("/account")
@blueprint.operation("updateAccount", Access.MEMBER, errors=[ErrorCode.UPLOAD_UNAVAILABLE])
@limit_per_member("30 per hour")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_account(update: profiles.ProfileUpdate) -> profiles.Account:
    """Submit a name or an avatar for review.

    The values appear in `profileChange` until a moderator approves them. An omitted field keeps
    its pending value. Any update clears a rejected change.
    """
    profiles.update_profile(get_member_id(), update)
    return profiles.get_account(get_member_id())


@blueprint.delete("/account")
@blueprint.operation("deleteAccount", Access.MEMBER)
@blueprint.response(204)
def delete_account() -> None:
    """Delete the caller's profile, posts, images, follows, saves, blocks and sessions."""
    deletion.delete_account(get_member_id())
