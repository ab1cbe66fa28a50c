"""Validation of the moderation screen's forms. CSRFProtect checks their tokens."""

from marshmallow import fields, pre_load

from peglight.common.schemas import ApiSchema, Text
from peglight.moderation.sign_in import normalize_email

MAX_REASON_LENGTH = 300


class EmailFormSchema(ApiSchema):
    email = fields.Email(required=True)

    @pre_load
    def normalize_form(self, form: dict[str, str], **_: object) -> dict[str, str]:
        return {"email": normalize_email(form.get("email", ""))}


class ReasonFormSchema(ApiSchema):
    reason = Text(min_length=1, max_length=MAX_REASON_LENGTH, required=True)
