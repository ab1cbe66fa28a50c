"""A local sign-in provider: it publishes real keys over HTTP and signs real tokens."""

import hashlib
import time
from datetime import UTC, datetime, timedelta
from threading import Thread

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Flask, abort, request
from werkzeug.serving import make_server

from dev.production_stack import generate_apple_private_key
from peglight.identity.apple import APPLE_ISSUER, AppleVerifier
from peglight.identity.google import GoogleVerifier
from peglight.identity.oidc import OidcVerifier
from peglight.identity.verifier import Provider

KEY_ID = "test-key"
NONCE = "a-random-nonce"
AUTHORIZATION_CODE = "a-valid-code"
ISSUERS = {
    "apple": APPLE_ISSUER,
    "google": "https://accounts.google.com",
    "oidc": "https://messenger.example",
}
AUDIENCES = {"apple": "com.example.peglight", "google": "google-client", "oidc": "oidc-client"}


def generate_rsa_key():
    return rsa.generate_private_key(65537, 2048)


SIGNING_KEY = generate_rsa_key()
APPLE_CLIENT_KEY_PEM = generate_apple_private_key()
APPLE_CLIENT_KEY = serialization.load_pem_private_key(APPLE_CLIENT_KEY_PEM.encode(), None)


def sign_id_token(provider, *, key=SIGNING_KEY, algorithm="RS256", key_id=KEY_ID, **claims):
    now = int(time.time())
    default_claims = {
        "iss": ISSUERS[provider],
        "aud": AUDIENCES[provider],
        "sub": "subject",
        "iat": now,
        "exp": now + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    }
    payload = {name: value for name, value in (default_claims | claims).items() if value}
    return jwt.encode(payload, key, algorithm, headers={"kid": key_id})


def build_sign_in_request(provider, **token_options):
    return {
        "provider": provider,
        "idToken": sign_id_token(provider, **token_options),
        "nonce": NONCE,
        "authorizationCode": AUTHORIZATION_CODE,
    }


def build_certificate_pem():
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "test")])
    now = datetime.now(UTC)
    builder = x509.CertificateBuilder(
        name, name, SIGNING_KEY.public_key(), 1, now, now + timedelta(days=1)
    )
    return builder.sign(SIGNING_KEY, hashes.SHA256()).public_bytes(serialization.Encoding.PEM)


class LocalProvider:
    def __init__(self):
        self.is_available = True
        self.revoked_tokens = []
        self.server = make_server("127.0.0.1", 0, self.create_app(), threaded=True)
        self.url = f"http://127.0.0.1:{self.server.port}"
        Thread(target=self.server.serve_forever, daemon=True).start()

    def create_verifiers(self):
        return {
            Provider.APPLE: AppleVerifier(
                bundle_id=AUDIENCES["apple"],
                team_id="TEAM",
                key_id="APPLE-KEY",
                private_key=APPLE_CLIENT_KEY_PEM,
                base_url=self.url,
            ),
            Provider.GOOGLE: GoogleVerifier(
                client_ids=[AUDIENCES["google"]], certificates_url=f"{self.url}/certs"
            ),
            Provider.OIDC: OidcVerifier(
                issuer=ISSUERS["oidc"],
                client_id=AUDIENCES["oidc"],
                jwks_url=f"{self.url}/auth/keys",
            ),
        }

    def create_app(self):
        app = Flask(__name__)
        certificate = build_certificate_pem().decode()

        @app.before_request
        def check_request():
            if not self.is_available:
                abort(503)
            if request.method == "POST":
                jwt.decode(
                    request.form["client_secret"],
                    APPLE_CLIENT_KEY.public_key(),
                    ["ES256"],
                    audience=APPLE_ISSUER,
                    issuer="TEAM",
                    subject=request.form["client_id"],
                )

        @app.get("/auth/keys")
        def get_key_set():
            key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return {"keys": [key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]}

        @app.get("/certs")
        def get_certificates():
            return {KEY_ID: certificate}, {"Cache-Control": "public, max-age=3600"}

        @app.post("/auth/token")
        def exchange_code():
            if request.form["code"] != AUTHORIZATION_CODE:
                return {"error": "invalid_grant"}, 400
            return {"refresh_token": "apple-refresh-token"}

        @app.post("/auth/revoke")
        def revoke_token():
            self.revoked_tokens.append(request.form["token"])
            return ""

        return app
