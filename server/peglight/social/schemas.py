from marshmallow import fields

from peglight.common.pagination import PageSchema
from peglight.common.schemas import ApiSchema, describe
from peglight.media.schemas import ImageUrl
from peglight.media.storage import Variant


class ArtistSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    display_name = fields.String(required=True, metadata=describe("The approved, public name."))
    avatar_url = ImageUrl("avatar_key", Variant.THUMBNAIL, allow_none=True)


class ArtistSchema(ArtistSummarySchema):
    follower_count = fields.Integer(required=True)
    post_count = fields.Integer(required=True, metadata=describe("Approved posts."))
    is_following = fields.Boolean(required=True, metadata=describe("False for a guest."))
    created_at = fields.DateTime(required=True)


class ArtistPageSchema(PageSchema):
    items = fields.List(fields.Nested(ArtistSchema), required=True)


class BlockedUserPageSchema(PageSchema):
    items = fields.List(fields.Nested(ArtistSummarySchema), required=True)
