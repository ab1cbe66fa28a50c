from marshmallow import fields, validate

from peglight.accounts.models import ProfileChangeState
from peglight.common.schemas import ApiSchema, Text, describe
from peglight.identity.verifier import Provider
from peglight.media.schemas import ImageUrl
from peglight.media.storage import Variant
from peglight.social.schemas import ArtistSummarySchema

MAX_DISPLAY_NAME_LENGTH = 60

validate_credential = validate.Regexp(r"^[ -~]{1,8192}$", error="Must be printable ASCII.")


class SignInRequestSchema(ApiSchema):
    provider = fields.Enum(
        Provider, by_value=True, required=True, metadata=describe("`oidc` is the messaging app.")
    )
    id_token = fields.String(required=True, validate=validate_credential)
    nonce = fields.String(
        validate=validate_credential,
        metadata=describe(
            "A random string. The client gives the provider its SHA-256 in lower-case hex, and"
            " sends the original here. Required for `apple` and `oidc`, optional for `google`."
        ),
    )
    authorization_code = fields.String(
        validate=validate_credential,
        metadata=describe("Required for `apple`, so that account deletion can revoke the token."),
    )
    display_name = Text(
        max_length=MAX_DISPLAY_NAME_LENGTH,
        metadata=describe("Submitted for review if this sign-in creates the account."),
    )


class ProfileUpdateSchema(ApiSchema):
    display_name = Text(
        min_length=1,
        max_length=MAX_DISPLAY_NAME_LENGTH,
        metadata=describe("Submitted for review. The current public name withdraws a pending one."),
    )
    avatar_key = fields.UUID(
        allow_none=True,
        metadata=describe("An `imageKey` to submit for review, or null to remove the avatar now."),
    )


class ProfileChangeSchema(ApiSchema):
    state = fields.Enum(ProfileChangeState, by_value=True, required=True)
    display_name = fields.String(
        required=True, allow_none=True, metadata=describe("Null if the name is unchanged.")
    )
    avatar_url = ImageUrl(
        "avatar_key",
        Variant.THUMBNAIL,
        allow_none=True,
        metadata=describe("Needs the bearer header. Null if unchanged or rejected."),
    )
    reject_reason = fields.String(required=True, allow_none=True)


class AccountCountsSchema(ApiSchema):
    posts = fields.Integer(required=True, metadata=describe("The length of `listOwnPosts`."))
    pending_posts = fields.Integer(required=True)
    saved = fields.Integer(required=True)
    following = fields.Integer(required=True)
    blocked = fields.Integer(required=True)


class AccountSchema(ArtistSummarySchema):
    follower_count = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)
    profile_change = fields.Nested(ProfileChangeSchema, required=True, allow_none=True)
    counts = fields.Nested(AccountCountsSchema, required=True)


class SessionSchema(ApiSchema):
    token = fields.String(required=True, metadata=describe("The bearer token."))
    expires_at = fields.DateTime(required=True)
    account = fields.Nested(AccountSchema, required=True)
