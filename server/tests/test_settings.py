from contextlib import closing

import pytest

from dev.production_stack import ProductionStack, build_environment
from peglight.identity.verifier import Provider
from peglight.settings import build_config, build_identity_verifiers, load_settings

OIDC_ENVIRONMENT = {
    "OIDC_ISSUER": "https://messenger.example",
    "OIDC_CLIENT_ID": "client",
    "OIDC_JWKS_URL": "https://messenger.example/keys",
}


@pytest.fixture
def environment(app):
    return build_environment(app.config)


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "JWT_SECRET_KEY", "APPLE_BUNDLE_ID", "APPLE_PRIVATE_KEY", "GOOGLE_CLIENT_IDS"],
)
def test_blank_secret_or_audience_prevents_start(environment, name):
    with pytest.raises(SystemExit, match=f"  {name}: Missing"):
        load_settings(environment | {name: " "})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "short"),
        ("GOOGLE_CLIENT_IDS", ","),
        ("APPLE_PRIVATE_KEY", "AuthKey.p8"),
        ("PUBLIC_URL", "http://peglight.example"),
        ("DATABASE_URL", "sqlite:///peglight.db"),
        ("MEDIA_DIRECTORY", "media"),
    ],
)
def test_invalid_value_prevents_start(environment, name, value):
    with pytest.raises(SystemExit, match=f"  {name}: "):
        load_settings(environment | {name: value})


def test_gunicorn_exits_on_invalid_settings(app, tmp_path):
    with closing(ProductionStack(app.config, tmp_path)) as stack:
        stack.environment["SECRET_KEY"] = ""
        with pytest.raises(RuntimeError, match="SECRET_KEY: Missing"):
            stack.start_api("api")


def test_partial_oidc_configuration_prevents_start(environment):
    with pytest.raises(SystemExit, match="OIDC_CLIENT_ID"):
        load_settings(environment | OIDC_ENVIRONMENT | {"OIDC_CLIENT_ID": ""})


def test_oidc_is_enabled_only_when_configured(environment):
    assert Provider.OIDC not in build_identity_verifiers(load_settings(environment))
    assert Provider.OIDC in build_identity_verifiers(load_settings(environment | OIDC_ENVIRONMENT))


def test_google_client_ids_are_comma_separated(environment):
    verifiers = build_identity_verifiers(
        load_settings(environment | {"GOOGLE_CLIENT_IDS": "a, b,"})
    )
    assert verifiers[Provider.GOOGLE].client_ids == ["a", "b"]


def test_postgres_scheme_selects_psycopg(environment):
    config = build_config(load_settings(environment | {"DATABASE_URL": "postgres://host/name"}))
    assert str(config["SQLALCHEMY_DATABASE_URI"]) == "postgresql+psycopg://host/name"
