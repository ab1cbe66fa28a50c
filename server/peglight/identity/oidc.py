"""Verifies an OpenID Connect ID token against the provider's published key set."""

import logging

import jwt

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

ALGORITHMS = ["RS256", "ES256"]


class OidcVerifier(IdentityVerifier):
    def __init__(self, *, issuer: str, client_id: str, jwks_url: str) -> None:
        self.issuer = issuer
        self.client_id = client_id
        self.jwks_client = jwt.PyJWKClient(jwks_url, timeout=PROVIDER_TIMEOUT_SECONDS)

    def verify_credentials(self, credentials: Credentials) -> Identity:
        try:
            claims = jwt.decode(
                credentials.id_token,
                self.jwks_client.get_signing_key_from_jwt(credentials.id_token),
                algorithms=ALGORITHMS,
                audience=self.client_id,
                issuer=self.issuer,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iat", "sub"]},
            )
        # PyJWKClient raises ValueError when the key set response is not JSON.
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, ValueError) as error:
            logger.error("Could not fetch the key set of %s: %s", self.issuer, error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
        except jwt.PyJWTError as error:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS) from error
        verify_nonce(claims, credentials.nonce)
        return Identity(claims["sub"])
