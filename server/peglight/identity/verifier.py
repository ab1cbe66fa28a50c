"""The interface between sign-in and the providers."""

import hashlib
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol

from flask import current_app

from peglight.common.errors import ApiError, ErrorCode

# The app gives up after 15 s, and an Apple sign-in makes two provider requests.
PROVIDER_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    OIDC = "oidc"


@dataclass(frozen=True)
class Credentials:
    id_token: str
    nonce: str | None = None
    authorization_code: str | None = None


@dataclass(frozen=True)
class Identity:
    subject: str
    refresh_token: str | None = None
    """Set by a provider that requires revocation when the account is deleted."""


class IdentityVerifier(Protocol):
    def verify_credentials(self, credentials: Credentials) -> Identity:
        """Raise ApiError with INVALID_CREDENTIALS, or SERVICE_UNAVAILABLE for a provider outage."""

    def revoke_token(self, refresh_token: str) -> None:
        """Revoke a token from verify_credentials. Providers that return none need no override."""
        return


def get_verifier(provider: Provider) -> IdentityVerifier:
    verifiers: dict[Provider, IdentityVerifier] = current_app.extensions["identity_verifiers"]
    if provider not in verifiers:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED)
    return verifiers[provider]


def verify_nonce(claims: dict[str, Any], nonce: str | None) -> None:
    """Require the `nonce` claim to be the SHA-256 of `nonce`, so a token alone cannot sign in."""
    if nonce is None or claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
