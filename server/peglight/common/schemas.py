"""Base classes and fields for the API's Marshmallow schemas."""

import re
import unicodedata
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from peglight.common.errors import ErrorCode

# Control characters, lone surrogates and bidirectional overrides. PostgreSQL cannot store some
# of them, and the overrides make a moderator read text in another order than it is stored in.
FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\ud800-\udfff\u202d\u202e]")
# Format characters, such as the zero-width space, and marks, which need a base character.
INVISIBLE_CATEGORIES = ("Cf", "Mn", "Me")
# The Hangul fillers and the empty braille pattern, which people paste to get a blank name.
BLANK_GLYPHS = "\u115f\u1160\u2800\u3164\uffa0"


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def describe(description: str) -> dict[str, str]:
    """Build the field metadata that puts `description` in the OpenAPI file."""
    return {"description": description}


def is_invisible(character: str) -> bool:
    return (
        character.isspace()
        or character in BLANK_GLYPHS
        or unicodedata.category(character) in INVISIBLE_CATEGORIES
    )


class ApiSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    class Meta(Schema.Meta):
        # Open objects let the server and the installed apps add fields independently.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class Text(fields.String):
    """User-entered text, trimmed and NFC-normalized before its length is validated.

    Text without a visible character becomes the empty string.
    """

    def __init__(
        self, *, min_length: int = 0, max_length: int, multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(validate=validate.Length(min_length, max_length), **kwargs)
        self.multiline = multiline

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if FORBIDDEN_CHARACTERS.search(text):
            raise ValidationError("Must not contain control characters.")
        if all(map(is_invisible, text)):
            return ""
        text = unicodedata.normalize("NFC", text)
        return text.replace("\r\n", "\n").strip() if self.multiline else " ".join(text.split())


class ErrorBodySchema(ApiSchema):
    code = fields.String(
        required=True, validate=validate.OneOf([code.identifier for code in ErrorCode])
    )
    message = fields.String(required=True, metadata=describe("For developers, not for display."))

    class Meta(ApiSchema.Meta):
        # `fields` is an attribute of Schema, so this field cannot be declared in the class body.
        include = {  # noqa: RUF012
            "fields": fields.Dict(
                keys=fields.String(),
                values=fields.List(fields.String()),
                metadata=describe("For `invalid_request`: messages by dotted field path."),
            )
        }
