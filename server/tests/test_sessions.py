import json
import re
import time
import uuid

import jwt
import pytest

from scripts.write_openapi import OPENAPI_PATH
from tests.support.clients import ApiClient, get_error


def list_operations(security):
    return [
        (method.upper(), re.sub(r"\{\w+\}", str(uuid.UUID(int=1)), path))
        for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters" and operation["security"] == security
    ]


def replace_claims(app, client, key=None, **claims):
    original_claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(original_claims | claims, key or app.config["JWT_SECRET_KEY"])
    return ApiClient(app, {"token": token, "account": {"id": client.id}})


@pytest.mark.parametrize(("method", "path"), list_operations([{"sessionToken": []}]))
def test_member_operation_refuses_a_guest(guest, method, path):
    assert get_error(guest.send(method, path)) == (401, "unauthenticated")


def test_session_lasts_180_days(member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    assert claims["exp"] - claims["iat"] == 180 * 24 * 60 * 60


@pytest.mark.parametrize("path", ["/account", "/posts"])
def test_expired_token_is_401(app, member, path):
    client = replace_claims(app, member, exp=int(time.time()) - 1)
    assert get_error(client.get(path)) == (401, "unauthenticated")


def test_wrongly_signed_token_is_401(app, member):
    client = replace_claims(app, member, key="k" * 32)
    assert get_error(client.get("/account")) == (401, "unauthenticated")


@pytest.mark.parametrize("header", ["Bearer", "Bearer text", "Bearer a b", "Basic abc"])
def test_malformed_authorization_header_is_401(guest, header):
    guest.headers["Authorization"] = header
    assert get_error(guest.get("/account")) == (401, "unauthenticated")


def test_sign_out_ends_the_session(member):
    member.delete("/auth/session")
    assert get_error(member.get("/account")) == (401, "unauthenticated")


def test_sign_out_keeps_other_devices_signed_in(sign_in):
    phone, tablet = sign_in("same"), sign_in("same")
    phone.delete("/auth/session")
    assert tablet.get("/account").status_code == 200
