from marshmallow import fields, validate

from peglight.common.schemas import ApiSchema


class PostDecidedEventSchema(ApiSchema):
    post_id = fields.UUID(required=True, attribute="id")
    state = fields.String(
        required=True, validate=validate.OneOf(["approved", "rejected", "removed"])
    )
    reject_reason = fields.String(required=True, allow_none=True)
