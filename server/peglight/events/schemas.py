from marshmallow import fields, validate

from peglight.common.schemas import ApiSchema, describe


class UsageEventSchema(ApiSchema):
    anonymous_id = fields.UUID(required=True, metadata=describe("Random, one per installation."))
    name = fields.String(
        required=True,
        validate=validate.Regexp(r"^[a-z][a-z0-9_]{0,63}$"),
        metadata=describe("A snake_case event name, such as `pattern_imported`."),
    )
