import time

import pytest

from peglight.identity.verifier import Provider
from tests.support.clients import get_error
from tests.support.provider import build_sign_in_request, generate_rsa_key, sign_id_token

each_provider = pytest.mark.parametrize("provider_name", ["apple", "google", "oidc"])

INVALID_TOKEN_OPTIONS = {
    "wrong audience": {"aud": "another-app"},
    "no audience": {"aud": None},
    "wrong issuer": {"iss": "https://other.example"},
    "wrong nonce": {"nonce": "0" * 64},
    "no nonce": {"nonce": None},
    "expired": {"iat": int(time.time()) - 7200, "exp": int(time.time()) - 3600},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
    "wrong key": {"key": generate_rsa_key()},
    "unknown key id": {"key_id": "unknown"},
    "symmetric algorithm": {"algorithm": "HS256", "key": "k" * 32},
    "unsigned": {"algorithm": "none", "key": None},
}


@each_provider
def test_same_subject_signs_in_to_same_account(sign_in, provider_name):
    assert sign_in("a", provider_name).id == sign_in("a", provider_name).id


def test_same_subject_at_two_providers_is_two_accounts(sign_in):
    assert sign_in("a", "google").id != sign_in("a", "oidc").id


@each_provider
@pytest.mark.parametrize("options", INVALID_TOKEN_OPTIONS.values(), ids=INVALID_TOKEN_OPTIONS)
def test_invalid_id_token_is_refused(guest, provider_name, options):
    response = guest.post("/auth/session", build_sign_in_request(provider_name, **options))
    assert get_error(response) == (401, "invalid_credentials")


@each_provider
@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.W10.W10", "MQ.MQ.MQ"])
def test_malformed_id_token_is_refused(guest, provider_name, id_token):
    body = build_sign_in_request(provider_name) | {"idToken": id_token}
    assert get_error(guest.post("/auth/session", body)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("provider_name", "field"),
    [("apple", "nonce"), ("oidc", "nonce"), ("apple", "authorizationCode")],
)
def test_required_credential_cannot_be_omitted(guest, provider_name, field):
    body = build_sign_in_request(provider_name)
    del body[field]
    assert get_error(guest.post("/auth/session", body)) == (401, "invalid_credentials")


def test_google_needs_no_nonce(guest):
    body = {"provider": "google", "idToken": sign_id_token("google", nonce=None)}
    assert guest.post("/auth/session", body).status_code == 201


def test_apple_refuses_an_invalid_authorization_code(guest):
    body = build_sign_in_request("apple") | {"authorizationCode": "expired"}
    assert get_error(guest.post("/auth/session", body)) == (401, "invalid_credentials")


@each_provider
def test_provider_outage_is_503(app, guest, provider, provider_name, monkeypatch):
    monkeypatch.setitem(app.extensions, "identity_verifiers", provider.create_verifiers())
    provider.is_available = False
    response = guest.post("/auth/session", build_sign_in_request(provider_name))
    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("provider_name", ["google", "oidc"])
def test_provider_keys_are_cached(guest, sign_in, provider, provider_name):
    sign_in("a", provider_name)
    provider.is_available = False
    assert guest.post("/auth/session", build_sign_in_request(provider_name)).status_code == 201


def test_unconfigured_provider_is_refused(app, guest, monkeypatch):
    monkeypatch.delitem(app.extensions["identity_verifiers"], Provider.OIDC)
    response = guest.post("/auth/session", build_sign_in_request("oidc"))
    assert get_error(response) == (422, "provider_not_configured")


@each_provider
def test_real_verifiers_refuse_a_test_login(guest, provider_name):
    body = {"provider": provider_name, "idToken": "test-login:member-one"}
    assert get_error(guest.post("/auth/session", body)) == (401, "invalid_credentials")


def test_sign_in_flood_is_limited(guest):
    responses = [guest.post("/auth/session", {}) for _ in range(31)]
    assert get_error(responses[-1]) == (429, "rate_limited")
