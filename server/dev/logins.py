"""Test logins, in place of the sign-in providers and the moderators' mailbox."""

from flask import Blueprint, abort, redirect, request
from flask.typing import ResponseReturnValue
from flask_mail import Message

from peglight.common.errors import ApiError, ErrorCode
from peglight.identity.verifier import Credentials, Identity, IdentityVerifier
from peglight.moderation.sign_in import create_sign_in_path, find_moderator

TEST_TOKEN_PREFIX = "test-login:"
MODERATOR_EMAIL = "moderator@example.com"

blueprint = Blueprint("dev", __name__, url_prefix="/dev")
sent_messages: list[Message] = []


class TestLoginVerifier(IdentityVerifier):
    """Accepts the ID token `test-login:<subject>`. A new subject creates a new member."""

    def verify_credentials(self, credentials: Credentials) -> Identity:
        if not credentials.id_token.startswith(TEST_TOKEN_PREFIX):
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return Identity(credentials.id_token.removeprefix(TEST_TOKEN_PREFIX))


def print_message(_sender: object, message: Message) -> None:
    sent_messages.append(message)
    print(f"\nMail to {message.recipients}: {message.subject}\n{message.body}\n", flush=True)


@blueprint.get("/mail")
def list_messages() -> ResponseReturnValue:
    return [{"to": message.recipients, "body": message.body} for message in sent_messages]


@blueprint.get("/moderator")
def open_sign_in_link() -> ResponseReturnValue:
    """Redirect to the link that a sample moderator would receive by email."""
    moderator = find_moderator(request.args.get("email", MODERATOR_EMAIL))
    if moderator is None:
        abort(404)
    return redirect(create_sign_in_path(moderator))
