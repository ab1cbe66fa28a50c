"""Reads the production configuration from environment variables. See docs/deployment.md."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

import jwt
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema

from peglight.config import BASE_CELERY_CONFIG, DATABASE_URL_PATTERN, parse_database_url
from peglight.identity.apple import AppleVerifier
from peglight.identity.google import GoogleVerifier
from peglight.identity.oidc import OidcVerifier
from peglight.identity.verifier import IdentityVerifier, Provider

Settings = dict[str, Any]

OIDC_VARIABLES = ("OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_JWKS_URL")
# A request that waits for Redis must still finish before the app's 15 s timeout.
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

validate_secret = validate.Length(min=32)


def validate_directory(path: str) -> None:
    if not Path(path).is_absolute() or not Path(path).is_dir():
        raise ValidationError("Must be the absolute path of an existing directory.")


def validate_apple_key(pem: str) -> None:
    try:
        jwt.Key.load(pem, "ES256")
    except jwt.InvalidKeyError as error:
        raise ValidationError("Must be the contents of the .p8 file.") from error


class SettingsSchema(Schema):
    DATABASE_URL = fields.String(required=True, validate=validate.Regexp(DATABASE_URL_PATTERN))
    REDIS_URL = fields.String(required=True, validate=validate.Regexp(r"rediss?://"))
    PUBLIC_URL = fields.Url(required=True, schemes={"https"})
    MEDIA_DIRECTORY = fields.String(required=True, validate=validate_directory)
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=1, validate=validate.Range(min=0))
    SECRET_KEY = fields.String(required=True, validate=validate_secret)
    JWT_SECRET_KEY = fields.String(required=True, validate=validate_secret)

    APPLE_BUNDLE_ID = fields.String(required=True)
    APPLE_TEAM_ID = fields.String(required=True)
    APPLE_KEY_ID = fields.String(required=True)
    APPLE_PRIVATE_KEY = fields.String(required=True, validate=validate_apple_key)
    GOOGLE_CLIENT_IDS = fields.String(required=True, validate=validate.Regexp(r"[^,\s]"))
    OIDC_ISSUER = fields.String()
    OIDC_CLIENT_ID = fields.String()
    OIDC_JWKS_URL = fields.Url(schemes={"https"})

    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587)
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USERNAME = fields.String()
    MAIL_PASSWORD = fields.String()
    MAIL_DEFAULT_SENDER = fields.Email(required=True)

    OPERATOR_NAME = fields.String(required=True)
    OPERATOR_ADDRESS = fields.String(required=True)
    OPERATOR_EMAIL = fields.Email(required=True)

    @validates_schema
    def validate_oidc(self, settings: Settings, **_: Any) -> None:
        missing_names = [name for name in OIDC_VARIABLES if name not in settings]
        if 0 < len(missing_names) < len(OIDC_VARIABLES):
            message = "Required when another OIDC_ variable is set."
            raise ValidationError({name: [message] for name in missing_names})


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Exit with the name of every missing or invalid variable. A blank value counts as missing."""
    values = {name: value.strip() for name, value in environment.items() if value.strip()}
    try:
        settings: Settings = SettingsSchema(unknown=EXCLUDE).load(values)
    except ValidationError as error:
        lines = [f"  {name}: {' '.join(texts)}" for name, texts in error.messages_dict.items()]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None
    return settings


def build_config(settings: Settings) -> dict[str, Any]:
    redis_url = settings["REDIS_URL"]
    return settings | {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings["DATABASE_URL"]),
        "SESSION_COOKIE_SECURE": True,
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "SOCKETIO_OPTIONS": {"message_queue": redis_url},
        "CELERY": BASE_CELERY_CONFIG
        | {
            "broker_url": redis_url,
            "broker_transport_options": REDIS_TIMEOUTS | {"max_retries": 0},
        },
    }


def build_identity_verifiers(settings: Settings) -> dict[Provider, IdentityVerifier]:
    verifiers: dict[Provider, IdentityVerifier] = {
        Provider.APPLE: AppleVerifier(
            bundle_id=settings["APPLE_BUNDLE_ID"],
            team_id=settings["APPLE_TEAM_ID"],
            key_id=settings["APPLE_KEY_ID"],
            private_key=settings["APPLE_PRIVATE_KEY"],
        ),
        Provider.GOOGLE: GoogleVerifier(
            client_ids=settings["GOOGLE_CLIENT_IDS"].replace(",", " ").split()
        ),
    }
    if "OIDC_ISSUER" in settings:
        verifiers[Provider.OIDC] = OidcVerifier(
            issuer=settings["OIDC_ISSUER"],
            client_id=settings["OIDC_CLIENT_ID"],
            jwks_url=settings["OIDC_JWKS_URL"],
        )
    return verifiers
