"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from peglight.extensions import limiter
from scripts.write_openapi import OPENAPI_PATH
from tests.support.clients import build_post_body
from tests.support.provider import build_sign_in_request

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def known_ids(member, author, sign_in, approved_post):
    """Gives `member` a row in every list, and returns an existing id for each path parameter."""
    member.publish_post(kind="finished", category=None, patternData=None)
    member.update_account(displayName="Ada", avatarKey=member.upload_image())
    member.put(f"/saves/{approved_post['id']}")
    member.put(f"/follows/{author.id}")
    member.put(f"/blocks/{sign_in().id}")
    return {
        "post_id": approved_post["id"],
        "artist_id": author.id,
        "user_id": author.id,
        "image_key": approved_post["imageUrl"].rpartition("/")[2],
    }


# schema.parametrize() gives every operation the same test id, and pytest-xdist then runs only one.
@pytest.mark.parametrize(
    "operation",
    [result.ok() for result in schema.get_all_operations()],
    ids=lambda operation: operation.label,
)
@settings(max_examples=25)
@given(data=strategies.data())
def test_generated_request_conforms(operation, data, app, member, known_ids):
    case = data.draw(
        strategies.one_of(
            operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
        )
    )
    limiter.reset()
    case.validate_response(case.call(app=app, headers=member.headers), checks=CHECKS)


@pytest.mark.parametrize(
    "operation",
    [result.ok() for result in schema.include(method="GET").get_all_operations()],
    ids=lambda operation: operation.label,
)
def test_successful_read_conforms(operation, member, known_ids):
    response = member.get(operation.path.format(**known_ids))
    assert response.status_code == 200
    operation.validate_response(response)


def test_successful_writes_conform(member, author):
    bodies = {
        "/auth/session": build_sign_in_request("apple") | {"displayName": "Ada"},
        "/posts": build_post_body(member.upload_image()),
        "/reports": {"reportedUserId": author.id, "reason": "spam"},
    }
    for path, body in bodies.items():
        response = member.post(path, body)
        assert response.status_code == 201
        schema[path]["POST"].validate_response(response)
