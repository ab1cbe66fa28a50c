"""The blueprint class of the JSON API: one declaration enforces and documents an operation."""

from collections.abc import Callable, Iterable
from enum import Enum, auto
from itertools import groupby
from typing import Any, NoReturn

from flask import Request
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from peglight.common.error_handlers import flatten_messages
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.schemas import ErrorBodySchema

View = Callable[..., Any]

SECURITY_SCHEME = "sessionToken"


class Access(Enum):
    ANONYMOUS = auto()
    """The bearer header is ignored."""
    OPTIONAL = auto()
    """Guests are served. A bearer header, if sent, must be valid."""
    MEMBER = auto()


SECURITY_BY_ACCESS: dict[Access, list[dict[str, list[str]]]] = {
    Access.ANONYMOUS: [],
    Access.OPTIONAL: [{}, {SECURITY_SCHEME: []}],
    Access.MEMBER: [{SECURITY_SCHEME: []}],
}


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # json.loads raises these for excessive nesting and for integers over 4300 digits.
            raise ApiError(ErrorCode.MALFORMED_REQUEST) from error

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        (messages,) = error.messages_dict.values()  # The one key is the argument location.
        raise ApiError(ErrorCode.INVALID_REQUEST, fields=dict(flatten_messages(messages)))


class ApiBlueprint(Blueprint):
    ARGUMENTS_PARSER = ArgumentParser()

    def operation(
        self, operation_id: str, access: Access, errors: Iterable[ErrorCode] = ()
    ) -> Callable[[View], View]:
        """Enforce `access`, and document `operation_id` and the view's specific `errors`."""
        error_codes = [*errors]
        if access is not Access.ANONYMOUS:
            error_codes.append(ErrorCode.UNAUTHENTICATED)

        def decorate_view(view: View) -> View:
            if access is not Access.ANONYMOUS:
                view = jwt_required(optional=access is Access.OPTIONAL)(view)
            for status, text in describe_errors(error_codes).items():
                document = self.alt_response(status, schema=ErrorBodySchema, description=text)
                view = document(view)
            return self.doc(operationId=operation_id, security=SECURITY_BY_ACCESS[access])(view)

        return decorate_view


def describe_errors(error_codes: Iterable[ErrorCode]) -> dict[int, str]:
    """Build one Markdown description per HTTP status."""
    sorted_codes = sorted(error_codes, key=lambda code: code.status)
    return {
        status: " ".join(f"`{code.identifier}`: {code.message}" for code in codes)
        for status, codes in groupby(sorted_codes, key=lambda code: code.status)
    }
