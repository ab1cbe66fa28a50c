"""Google sign-in, through google-auth."""

import logging
from typing import Any

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from peglight.common.errors import ApiError, ErrorCode
from peglight.identity.verifier import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    Credentials,
    Identity,
    IdentityVerifier,
    verify_nonce,
)

logger = logging.getLogger(__name__)

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class ShortTimeoutRequest(Request):
    """google-auth's transport, without its default timeout of 120 s."""

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        return super().__call__(*args, **kwargs | {"timeout": PROVIDER_TIMEOUT_SECONDS})  # type: ignore[no-untyped-call]


class GoogleVerifier(IdentityVerifier):
    def __init__(
        self, *, client_ids: list[str], certificates_url: str = GOOGLE_CERTIFICATES_URL
    ) -> None:
        self.client_ids = client_ids
        self.certificates_url = certificates_url
        self.send_request = ShortTimeoutRequest(CacheControl(requests.Session()))

    def verify_credentials(self, credentials: Credentials) -> Identity:
        try:
            claims = verify_token(
                credentials.id_token,
                self.send_request,
                audience=self.client_ids,
                certs_url=self.certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            logger.error("Could not fetch Google's certificates: %s", error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
        # google-auth raises TypeError for a token header whose `alg` or `kid` is not a string.
        except (GoogleAuthError, ValueError, TypeError) as error:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS) from error
        if claims.get("iss") not in GOOGLE_ISSUERS or "sub" not in claims:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        # Google's native sign-in module does not let every client choose the nonce.
        if credentials.nonce is not None:
            verify_nonce(dict(claims), credentials.nonce)
        return Identity(claims["sub"])
