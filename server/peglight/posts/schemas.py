from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from peglight.common.pagination import PageQuerySchema, PageSchema
from peglight.common.schemas import ApiSchema, Text, describe
from peglight.media.schemas import ImageUrl
from peglight.media.storage import Variant
from peglight.palette.colors import HEX_BY_CODE
from peglight.posts.models import PostCategory, PostKind, PostState
from peglight.social.schemas import ArtistSchema, ArtistSummarySchema

MAX_TITLE_LENGTH = 60
MIN_PATTERN_SIDE = 5
MAX_PATTERN_SIDE = 200
PRIVATE_IMAGE_NOTE = "Needs the author's bearer header unless `state` is `approved`."

validate_side = validate.Range(MIN_PATTERN_SIDE, MAX_PATTERN_SIDE)


def validate_codes(codes: object) -> None:
    if not isinstance(codes, list):
        raise ValidationError("Not a valid list.")
    for index, code in enumerate(codes):
        if code is not None and not (isinstance(code, str) and code in HEX_BY_CODE):
            raise ValidationError(f"The value at index {index} is not a palette code or null.")
    if not any(codes):
        raise ValidationError("Must contain at least one bead.")


class PatternDataSchema(ApiSchema):
    width = fields.Integer(required=True, strict=True, validate=validate_side)
    height = fields.Integer(required=True, strict=True, validate=validate_side)
    # fields.List would run a field per cell, and a pattern has up to 40,000 cells.
    codes = fields.Raw(
        required=True,
        validate=validate_codes,
        metadata={
            "type": "array",
            "items": {"type": ["string", "null"]},
            "description": "width * height cells, row-major: a MARD code such as `A1`, or null.",
        },
    )

    @validates_schema
    def validate_cell_count(self, data: dict[str, Any], **_: Any) -> None:
        expected_count = data["width"] * data["height"]
        if len(data["codes"]) != expected_count:
            raise ValidationError(f"Length must be width * height = {expected_count}.", "codes")


class NewPostSchema(ApiSchema):
    idempotency_key = fields.UUID(
        required=True,
        metadata=describe("One random UUID per form. A retry with it returns the first post."),
    )
    kind = fields.Enum(PostKind, by_value=True, required=True)
    title = Text(min_length=1, max_length=MAX_TITLE_LENGTH, required=True)
    image_key = fields.UUID(
        required=True,
        metadata=describe("From `uploadImage`: the photo, or a rendering of the pattern."),
    )
    category = fields.Enum(
        PostCategory,
        by_value=True,
        metadata=describe("Required for a pattern. Must be omitted for a finished piece."),
    )
    pattern_data = fields.Nested(PatternDataSchema)

    @validates_schema
    def validate_pattern_fields(self, data: dict[str, Any], **_: Any) -> None:
        is_pattern = data["kind"] is PostKind.PATTERN
        for field_name in ("category", "pattern_data"):
            if (field_name in data) != is_pattern:
                requirement = "present" if is_pattern else "omitted"
                raise ValidationError(
                    f"Must be {requirement} when kind is {data['kind']}.", field_name
                )


class FeedQuerySchema(PageQuerySchema):
    kind = fields.Enum(PostKind, by_value=True)
    category = fields.Enum(PostCategory, by_value=True)
    search = Text(
        max_length=MAX_TITLE_LENGTH,
        metadata=describe("Words that the title must all contain, ignoring case and accents."),
    )
    following = fields.Boolean(
        metadata=describe("Only artists whom the caller follows. A guest gets a 401.")
    )


class PostSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(PostKind, by_value=True, required=True)
    title = fields.String(required=True)
    category = fields.Enum(PostCategory, by_value=True, required=True, allow_none=True)
    author = fields.Nested(ArtistSummarySchema, required=True)
    image_url = ImageUrl("image_key", Variant.FULL, metadata=describe(PRIVATE_IMAGE_NOTE))
    thumbnail_url = ImageUrl("image_key", Variant.THUMBNAIL, metadata=describe(PRIVATE_IMAGE_NOTE))
    image_width = fields.Integer(required=True, attribute="image.width")
    image_height = fields.Integer(required=True, attribute="image.height")
    bead_total = fields.Integer(required=True, allow_none=True)
    state = fields.String(
        required=True,
        validate=validate.OneOf([s.value for s in PostState if s is not PostState.DELETED]),
        metadata=describe("Only the author sees a state other than `approved`."),
    )
    reject_reason = fields.String(
        required=True, allow_none=True, metadata=describe("Set when rejected or removed.")
    )
    save_count = fields.Integer(required=True)
    is_saved = fields.Boolean(required=True, metadata=describe("False for a guest."))
    created_at = fields.DateTime(required=True)
    reviewed_at = fields.DateTime(required=True, allow_none=True)


class PostDetailSchema(PostSummarySchema):
    author = fields.Nested(ArtistSchema, required=True)
    pattern_data = fields.Nested(PatternDataSchema, required=True, allow_none=True)


class PostPageSchema(PageSchema):
    items = fields.List(fields.Nested(PostSummarySchema), required=True)
