"""Sign in with Apple: OpenID Connect, plus the refresh token that account deletion must revoke."""

import logging
from datetime import timedelta

import jwt
import requests

from peglight.common.errors import ApiError, ErrorCode
from peglight.common.models import get_current_time
from peglight.identity.oidc import OidcVerifier
from peglight.identity.verifier import PROVIDER_TIMEOUT_SECONDS, Credentials, Identity

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleVerifier(OidcVerifier):
    def __init__(
        self,
        *,
        bundle_id: str,
        team_id: str,
        key_id: str,
        private_key: str,
        base_url: str = APPLE_ISSUER,
    ) -> None:
        super().__init__(issuer=APPLE_ISSUER, client_id=bundle_id, jwks_url=f"{base_url}/auth/keys")
        self.team_id = team_id
        self.key_id = key_id
        self.private_key = jwt.Key.load(private_key, "ES256")
        self.base_url = base_url

    def verify_credentials(self, credentials: Credentials) -> Identity:
        identity = super().verify_credentials(credentials)
        if credentials.authorization_code is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        response = self.post_form(
            "/auth/token", grant_type="authorization_code", code=credentials.authorization_code
        )
        return Identity(identity.subject, response.json()["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        self.post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def post_form(self, path: str, **parameters: str) -> requests.Response:
        client = {"client_id": self.client_id, "client_secret": self.create_client_secret()}
        try:
            response = requests.post(
                self.base_url + path, data=client | parameters, timeout=PROVIDER_TIMEOUT_SECONDS
            )
            if response.status_code == 400 and response.json().get("error") == "invalid_grant":
                raise ApiError(ErrorCode.INVALID_CREDENTIALS)
            response.raise_for_status()
        except requests.RequestException as error:
            logger.error("Apple's %s request failed: %s", path, error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
        return response

    def create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})
